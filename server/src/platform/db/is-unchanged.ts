/** Whether saving these columns would leave a stored row as it is, so that a repeated sync wakes no one. */
export const isUnchanged = <Stored extends object>(stored: Stored | undefined, columns: Partial<Stored>): boolean =>
  stored !== undefined && (Object.keys(columns) as (keyof Stored)[]).every((name) => stored[name] === columns[name]);
