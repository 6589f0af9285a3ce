export { ScoringScreen as default } from '../../../../features/scoring/scoring-screen';
