// Coordinates are in mm from the conduit's centre, with y increasing downwards.

const CONTACT_TOLERANCE_MM = 1e-6;

const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Returns the points at which two circles cross: none or two. */
const intersectCircles = (first, second) => {
  const distance = getDistance(first, second);
  const along =
    (first.radius ** 2 - second.radius ** 2 + distance ** 2) / (2 * distance);
  const across = Math.sqrt(first.radius ** 2 - along ** 2);
  if (Number.isNaN(across)) {
    return [];
  }
  const unitX = (second.x - first.x) / distance;
  const unitY = (second.y - first.y) / distance;
  return [across, -across].map(offset => ({
    x: first.x + unitX * along - unitY * offset,
    y: first.y + unitY * along + unitX * offset,
  }));
};

/** Appends up to `cable.count` circles, each at the lowest free position. */
const positionCables = (circles, cable, boreMm) => {
  const radius = cable.overallDiameterMm / 2;
  // A new centre lies inside `boundary` and outside every exclusion circle.
  const boundary = {x: 0, y: 0, radius: boreMm / 2 - radius};
  const exclusions = [];
  const isOutside = (point, exclusion) =>
    getDistance(point, exclusion) >= exclusion.radius - CONTACT_TOLERANCE_MM;
  const isFree = point =>
    getDistance(point, boundary) <= boundary.radius + CONTACT_TOLERANCE_MM &&
    exclusions.every(exclusion => isOutside(point, exclusion));
  let positions = [{x: 0, y: boundary.radius}].filter(isFree);

  const excludeCircle = circle => {
    const exclusion = {...circle, radius: circle.radius + radius};
    const contacts = [boundary, ...exclusions].flatMap(other =>
      intersectCircles(exclusion, other),
    );
    exclusions.push(exclusion);
    positions = [
      ...positions.filter(point => isOutside(point, exclusion)),
      ...contacts.filter(isFree),
    ];
  };

  circles.forEach(excludeCircle);
  for (let index = 0; index < cable.count && positions.length > 0; index += 1) {
    const lowest = positions.reduce((best, point) =>
      point.y > best.y ? point : best,
    );
    const circle = {...lowest, radius, cable};
    circles.push(circle);
    excludeCircle(circle);
  }
};

/**
 * Packs the cables from the bottom of the bore, largest first.
 * Returns `{circles, omittedCount}`; cables that do not fit are omitted.
 */
export const layOutCables = (boreMm, cables) => {
  const circles = [];
  [...cables]
    .sort((first, second) => second.overallDiameterMm - first.overallDiameterMm)
    .forEach(cable => positionCables(circles, cable, boreMm));
  const totalCount = cables.reduce((total, {count}) => total + count, 0);
  return {circles, omittedCount: totalCount - circles.length};
};
