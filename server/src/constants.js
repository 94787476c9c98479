export const SECTIONS = [
  'profile',
  'financial',
  'documents',
  'assets',
  'family',
  'digital',
  'if_something_happens',
];

export const ENTRY_TYPES_BY_SECTION = {
  financial: [
    'bank',
    'insurance',
    'credit_card',
    'retirement',
    'loan',
    'investment',
    'pension',
    'subscription',
    'other',
  ],
  assets: ['home', 'vehicle', 'safe_deposit', 'valuable', 'other'],
  family: ['pet', 'other'],
  digital: ['email_account', 'social', 'password_manager', 'device', 'other'],
  if_something_happens: ['funeral_wishes', 'other'],
};
export const ENTRY_SECTIONS = Object.keys(ENTRY_TYPES_BY_SECTION);
export const CONTACT_SECTIONS = ['profile', 'family', 'if_something_happens'];

export const MESSAGE_KINDS = ['voice', 'letter'];
export const MESSAGE_STATUSES = ['private', 'released'];
export const SHARE_LEVELS = ['full', 'view', 'limited', 'messages_only'];
export const SHARE_STATUSES = ['pending', 'accepted', 'declined', 'revoked', 'left'];
export const ACCESS_REQUEST_REASONS = ['emergency', 'death'];
export const WAITING_PERIODS_DAYS = [1, 3, 7, 14, 30];

export const RECORD_TYPES = [
  'profile',
  'entry',
  'contact',
  'document',
  'message',
  'share',
  'access_request',
  'vault',
];
export const ACTIVITY_ACTIONS = [
  'created',
  'updated',
  'deleted',
  'restored',
  'downloaded',
  'exported',
  'share_accepted',
  'share_declined',
  'share_left',
  'access_requested',
  'access_approved',
  'access_denied',
  'access_confirmed',
  'access_cancelled',
  'access_closed',
  'access_opened',
];

/** Text limits, in code points. */
export const MAX_LENGTH = { shortText: 200, location: 500, notes: 5000, letter: 20000 };
