import { mayMeanLastNight } from '@/helpers/editor/moment';
import { blankDraft } from '@/helpers/journal/drafts';
import { momentAt } from '@/helpers/journal/entries';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, Moment } from '@/types/entry';

import { useIsWide } from './useLayout';
import { useNow } from './useNow';

/** Stands in for the instant between a page being cleared and its parts unmounting. */
const NO_DRAFT = blankDraft('', 0);

/** One part of the open draft. Only a change to that part redraws the caller. */
export const useDraft = <Part>(select: (draft: Draft) => Part): Part =>
  useEditorStore(({ draft }) => select(draft ?? NO_DRAFT));

/** The open draft's time, with the Moon of that time. */
export const useDraftMoment = (): Moment =>
  momentAt(useDraft((draft) => draft.entryAt));

/** Whether Inspiration is open as a sheet, in the keyboard's room under the writing. */
export const useHasSheet = (): boolean => {
  const isWide = useIsWide();
  return useEditorStore((state) => state.isInspirationOpen && !isWide);
};

/** Whether to offer Last night outside the date panel, which always has it. */
export const useOffersLastNight = (): boolean => {
  const isPanelOpen = useEditorStore((state) => state.isDatePanelOpen);
  const entryAt = useDraft((draft) => draft.entryAt);
  return mayMeanLastNight(entryAt, useNow()) && !isPanelOpen;
};
