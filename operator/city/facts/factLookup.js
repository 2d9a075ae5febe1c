export const findFact = (facts, type) => facts.find((fact) => fact.type === type);

/** Returns the individual names in the fact of type `role`: 'artist' or 'architect'. */
export const listCreators = (facts, role) =>
  (findFact(facts, role)?.names ?? []).flatMap((text) => {
    const names = text.split(/ ?[,/] ?/);
    // "Klenze, Leo" is one name.
    return names.every((name) => /[ .]/.test(name)) ? names : [text];
  });
