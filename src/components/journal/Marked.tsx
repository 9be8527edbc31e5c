import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { markMatches } from '@/helpers/text/marks';
import type { Term } from '@/types/search';

interface MarkedProps {
  text: string;
  terms: readonly Term[];
}

/** Text with a search's matches highlighted, to go inside an AppText. */
export const Marked = ({ text, terms }: MarkedProps): ReactNode =>
  markMatches(text, terms).map((run, index) =>
    run.isMatch ? (
      <Text key={index} testID="match" className="bg-action text-ink">
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
