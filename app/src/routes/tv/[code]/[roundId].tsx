export { BoardRoundScreen as default } from '../../../features/tv-board/board-round-screen';
