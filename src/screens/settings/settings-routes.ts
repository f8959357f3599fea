export const SETTINGS_ROUTES = {
  backup: '/settings/backup',
  matches: '/settings/matches',
  privacy: '/settings/privacy',
  credits: '/settings/credits',
  licenses: '/settings/licenses',
} as const;
