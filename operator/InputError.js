/** Something the operator can mend. It is shown as one line, with no stack. */
export class InputError extends Error {}
