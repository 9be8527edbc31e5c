import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { removePin, setBiometric } from '@/actions/pin.actions';
import { showToast } from '@/actions/toast.actions';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { hasBiometrics } from '@/services/biometrics.service';
import { logAndReturn } from '@/services/log.service';
import { useLockStore } from '@/stores/lock.store';
import { AskPin } from '@/templates/lock/AskPin';
import { ChoosePin } from '@/templates/lock/ChoosePin';

type Task = 'Set PIN' | 'Change PIN' | 'Remove PIN';

interface PinSheetProps {
  task: Task;
  onClose: () => void;
}

const PinSheet = ({ task, onClose }: PinSheetProps): ReactElement => {
  const [isChoosing, setChoosing] = useState(task === 'Set PIN');
  const proceed = (): void =>
    task === 'Remove PIN' ? void removePin().then(onClose) : setChoosing(true);
  const finish = (): void => {
    showToast('PIN set');
    onClose();
  };
  return (
    <Sheet hideTitle title={task} onClose={onClose}>
      <Column>
        {isChoosing ? (
          <ChoosePin onChosen={finish} />
        ) : (
          <AskPin hint="First, the PIN that you use now." onRight={proceed} />
        )}
      </Column>
    </Sheet>
  );
};

export const LockSection = (): ReactElement => {
  const record = useLockStore((state) => state.record);
  const [canScan, setCanScan] = useState(false);
  const [task, setTask] = useState<Task | null>(null);

  useEffect(() => {
    hasBiometrics().then(setCanScan, logAndReturn('lock.hasBiometrics'));
  }, []);

  const tasks: Task[] = record ? ['Change PIN', 'Remove PIN'] : ['Set PIN'];
  return (
    <Section
      title="Lock"
      note="With a PIN, Earthshine locks at launch and after a minute away."
    >
      {tasks.map((name) => (
        <Row
          key={name}
          icon={name === 'Remove PIN' ? 'lock-open-outline' : 'lock-outline'}
          label={name}
          onPress={() => setTask(name)}
        />
      ))}
      {record && (canScan || record.biometric) && (
        <Row
          icon="fingerprint"
          label="Unlock with face or fingerprint"
          isOn={record.biometric}
          onPress={() => setBiometric(!record.biometric)}
        />
      )}
      {task && <PinSheet task={task} onClose={() => setTask(null)} />}
    </Section>
  );
};
