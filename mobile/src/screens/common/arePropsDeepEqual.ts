import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A `memo` comparator for list rows. The query cache reuses objects by array index, so an
 * inserted row gives every later row an equal object with a new identity.
 */
export function arePropsDeepEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
