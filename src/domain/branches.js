const EARTH_RADIUS_MILES = 3958.8;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{lat, lng}` points. */
export const calculateDistanceMiles = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
};

/** Formats a distance: "1.2 mi", "134 mi", or "" if `miles` is null. */
export const formatDistance = miles =>
  miles === null ? '' : `${miles.toFixed(miles < 99.95 ? 1 : 0)} mi`;

const nameCollator = new Intl.Collator('en-GB');

/**
 * Returns `stores` with their `distanceMiles` from `position`, nearest first.
 * With no position, the distances are null and the order is alphabetical.
 */
export const sortBranches = (stores, position) =>
  stores
    .map(store => ({
      ...store,
      distanceMiles: position ? calculateDistanceMiles(position, store) : null,
    }))
    .sort(
      (first, second) =>
        first.distanceMiles - second.distanceMiles ||
        nameCollator.compare(first.name, second.name),
    );

/** Returns the chosen one of the sorted `branches`, else the nearest, else null. */
export const findUserBranch = (branches, chosenStoreId) =>
  branches.find(({id}) => id === chosenStoreId) ??
  branches.find(({distanceMiles}) => distanceMiles !== null) ??
  null;

/**
 * Returns `firstBranch`, then the other sorted `branches`: nearest to the user
 * or, when the user's position is unknown, nearest to `firstBranch`.
 */
export const listBranchesFrom = (branches, firstBranch) => {
  if (!firstBranch) {
    return branches;
  }
  const getDistance = branch =>
    branch.distanceMiles ?? calculateDistanceMiles(firstBranch, branch);
  const otherBranches = branches
    .filter(({id}) => id !== firstBranch.id)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return [firstBranch, ...otherBranches];
};

// Drops accents, spaces and punctuation: "stoke on trent" finds Stoke-on-Trent.
const normalizeSearchText = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Returns the `branches` whose town, name or postcode matches `search`. */
export const filterBranches = (branches, search) => {
  const term = normalizeSearchText(search);
  if (!term) {
    return branches;
  }
  return branches.filter(
    ({town, name, postcode}) =>
      normalizeSearchText(town).includes(term) ||
      normalizeSearchText(name).includes(term) ||
      normalizeSearchText(postcode).startsWith(term),
  );
};

/** The postcode has a no-break space, so that it stays on one line. */
export const formatAddress = ({addressLines, town, postcode}) =>
  [...addressLines, town, postcode.replace(' ', '\u00A0')]
    .filter(Boolean)
    .join(', ');

/** Drops the "(0)" of "+44 (0)113 …", which is not dialled. */
export const buildPhoneUrl = ({phone}) =>
  `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;

/** Returns the link that starts directions in the maps app of `platform`. */
export const buildDirectionsUrl = ({lat, lng}, platform) =>
  platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
