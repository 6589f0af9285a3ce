export { TvBoardScreen as default } from '../../../features/tv-board/tv-board-screen';
