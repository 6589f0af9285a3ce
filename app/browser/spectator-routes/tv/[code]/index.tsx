export { TvBoardScreen as default } from '../../../../src/features/tv-board/tv-board-screen';
