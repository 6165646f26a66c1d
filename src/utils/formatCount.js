/** Formats a count with its noun: "1 line", "3 lines". */
const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

export default formatCount;
