export { MatchesScreen as default } from '@/screens/settings/about/matches-screen';
