import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Moon } from '@/components/moon/Moon';
import { draftLabel } from '@/helpers/journal/drafts';
import { emotionsText, momentAt } from '@/helpers/journal/entries';
import { excerptOf } from '@/helpers/journal/excerpt';
import { DAYS_KEPT_DELETED } from '@/helpers/journal/rules';
import { countOf } from '@/helpers/text/words';
import { formatDay } from '@/helpers/time/format';
import { DAY } from '@/helpers/time/wallTime';
import type { Deleted } from '@/types/entry';

interface DeletedRowProps {
  item: Deleted;
  now: number;
  onRecover: () => void;
  onDelete: () => void;
}

export const DeletedRow = ({
  item,
  now,
  onRecover,
  onDelete,
}: DeletedRowProps): ReactElement => {
  const { title, body, entryAt, wasSaved, expiresAt } = item;
  const date = formatDay(entryAt, 'D MMM YYYY');
  const daysLeft = Math.min(
    DAYS_KEPT_DELETED,
    Math.ceil((expiresAt - now) / DAY),
  );
  const excerpt = excerptOf(body, []) || emotionsText(item);

  return (
    <View
      role="group"
      aria-label={title.trim() || date}
      className="mb-2.5 gap-3 rounded-lg border border-line bg-panel p-3"
    >
      <View className="flex-row gap-3">
        <Moon phaseAngle={momentAt(entryAt).phaseAngle} size={30} />
        <View className="flex-1 gap-0.5">
          {title.trim() ? (
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
          {excerpt ? (
            <AppText variant="small" tone="soft" numberOfLines={3}>
              {excerpt}
            </AppText>
          ) : null}
          <AppText variant="caption" tone="muted" className="pt-1">
            {`${wasSaved ? 'Entry' : draftLabel(item)} · ${date} · ${countOf(daysLeft, 'day')} left`}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="plain"
          icon="restore"
          label="Recover"
          className="grow"
          onPress={onRecover}
        />
        <Button
          kind="caution"
          icon="trash-can-outline"
          label="Delete now"
          className="grow"
          onPress={onDelete}
        />
      </View>
    </View>
  );
};
