import { z } from 'zod';

export const optionalUrlSetting = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional();

export const listSetting = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

type SettingGroup<Values, Name extends keyof Values> = { [Key in Name]-?: NonNullable<Values[Key]> };

/** Throws an error that names each of `names` that is unset. `purpose` names what needs them. */
export function requireSettings<Values, Name extends keyof Values & string>(
  settings: Values,
  names: readonly Name[],
  purpose: string,
): SettingGroup<Values, Name> {
  const missingNames = names.filter((name) => settings[name] === undefined);
  if (missingNames.length > 0) throw new Error(`Invalid settings: ${purpose} also needs ${missingNames.join(', ')}`);
  return settings as SettingGroup<Values, Name>;
}

/** Reads settings that work only together. Returns null when none is set, and throws when only some are. */
export function readSettingGroup<Values, Name extends keyof Values & string>(
  settings: Values,
  names: readonly Name[],
  purpose: string,
): SettingGroup<Values, Name> | null {
  return names.some((name) => settings[name] !== undefined) ? requireSettings(settings, names, purpose) : null;
}
