import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** Like `memo`, but compares arrays and plain objects in the props by value. Functions compare by identity. */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(component, (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps);
}
