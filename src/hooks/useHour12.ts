import { useState } from 'react';

import { usesHour12 } from '@/services/locale.service';

/** Whether the phone shows 9:10 pm rather than 21:10. */
export const useHour12 = (): boolean => useState(usesHour12)[0];
