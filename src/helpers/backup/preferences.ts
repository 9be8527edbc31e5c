import type { Preferences } from '@/types/preferences';

type Chosen = Pick<Preferences, 'profile' | 'settings'>;

/** The person's own choices, with the file's for those that they have not made. */
export const withUnsetFrom = (
  file: Chosen,
  { profile, settings }: Chosen,
): Chosen => ({
  profile: {
    ...profile,
    westernSign: profile.westernSign ?? file.profile.westernSign,
    chineseSign: profile.chineseSign ?? file.profile.chineseSign,
    birthday: profile.birthday ?? file.profile.birthday,
  },
  settings: {
    reminderTime: settings.reminderTime ?? file.settings.reminderTime,
    notifyTypes: settings.notifyTypes.length
      ? settings.notifyTypes
      : file.settings.notifyTypes,
    location: settings.location ?? file.settings.location,
  },
});
