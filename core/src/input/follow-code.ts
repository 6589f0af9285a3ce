import { z } from 'zod';

/** Excludes the look-alike characters 0, O, 1, I and L. */
export const FOLLOW_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const FOLLOW_CODE_LENGTH = 6;

export const followCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, 'A follow code has 6 letters and digits.');

export const followCodeParamSchema = z.object({ code: followCodeSchema });
