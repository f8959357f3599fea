export { MatchPaintScreen as default } from '@/screens/match-paint/match-paint-screen';
