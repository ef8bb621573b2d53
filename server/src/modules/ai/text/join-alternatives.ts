/** Returns the pattern `first|second|…`, so that a long pattern can have one alternative on each line. */
export function joinAlternatives(flags: string, alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), flags);
}
