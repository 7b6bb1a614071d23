export { ScoreDetailScreen as default } from '../../../features/score-detail/score-detail-screen';
