import { t } from './index.js';

export const formatCategory = (category) =>
  t(
    '{category, select, castle {Castle} palace {Palace} museum {Museum} park {Park} viewpoint {Viewpoint} hidden {Hidden corner} other {Place}}',
    { category },
  );

export const formatCategoryPlural = (category) =>
  t(
    '{category, select, castle {Castles} palace {Palaces} museum {Museums} park {Parks} viewpoint {Viewpoints} hidden {Hidden corners} other {Places}}',
    { category },
  );

export const formatMode = (mode) => t('{mode, select, bike {Ride} other {Walk}}', { mode });

/** The name of an ISO 639-1 `code`, or else the code itself. Hermes has no Intl.DisplayNames. */
export const formatLanguageName = (code) =>
  t(
    '{code, select, AR {Arabic} CA {Catalan} CS {Czech} DA {Danish} DE {German} EL {Greek} EN {English} ES {Spanish} FI {Finnish} FR {French} IT {Italian} JA {Japanese} NB {Norwegian} NL {Dutch} NO {Norwegian} PL {Polish} PT {Portuguese} RU {Russian} SV {Swedish} TR {Turkish} UK {Ukrainian} ZH {Chinese} other {{code}}}',
    { code: code.toUpperCase() },
  );
