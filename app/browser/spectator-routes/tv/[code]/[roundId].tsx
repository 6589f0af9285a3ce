export { BoardRoundScreen as default } from '../../../../src/features/tv-board/board-round-screen';
