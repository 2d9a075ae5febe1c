export const printJson = (value) => console.log(JSON.stringify(value));

/** Prints `value` for --json, and otherwise `text`. */
export const printResult = (isJson, value, text) => (isJson ? printJson(value) : console.log(text));
