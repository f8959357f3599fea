export { BackupScreen as default } from '@/screens/settings/backup/backup-screen';
