import type { TeamColor } from '@golf/core';

/** Fills for both colour schemes. White text on each has a contrast of at least 4.5. */
export const TEAM_FILLS: Record<TeamColor, string> = {
  red: '#CF1F3B',
  blue: '#2160E6',
  green: '#12803F',
  orange: '#BC5000',
  purple: '#7D3FD1',
  teal: '#087A86',
  pink: '#C22480',
  slate: '#56658A',
};
