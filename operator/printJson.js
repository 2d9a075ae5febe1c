export const printJson = (value) => console.log(JSON.stringify(value));
