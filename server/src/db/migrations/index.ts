import { accounts } from './001-accounts';
import { locations } from './002-locations';
import { line } from './003-line';
import { texts } from './004-texts';
import { shift } from './005-shift';
import { checkIn } from './006-check-in';
import { kiosk } from './007-kiosk';
import { signInLinks } from './008-sign-in-links';
import { invites } from './009-invites';
import { archive } from './010-archive';
import { privacy } from './011-privacy';
import { analytics } from './012-analytics';
import { gateway } from './013-gateway';
import { conversation } from './014-conversation';
import { webhooks } from './015-webhooks';
import { apiKeys } from './016-api-keys';
import { evenPlans } from './017-even-plans';

/** In the order they run. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-locations': locations,
  '003-line': line,
  '004-texts': texts,
  '005-shift': shift,
  '006-check-in': checkIn,
  '007-kiosk': kiosk,
  '008-sign-in-links': signInLinks,
  '009-invites': invites,
  '010-archive': archive,
  '011-privacy': privacy,
  '012-analytics': analytics,
  '013-gateway': gateway,
  '014-conversation': conversation,
  '015-webhooks': webhooks,
  '016-api-keys': apiKeys,
  '017-even-plans': evenPlans,
};
