/** Steps that share their numbers. A rule that is not a name does not apply. */
export const stepsOf = (rules, numbers) => rules.filter(Boolean).map((rule) => ({ ...numbers, rule }));
