/**
 * Orders the server's list, which is newest first, as the current month, the upcoming ones from
 * the nearest, and the past ones. `section` is set on the first row of the last two groups.
 */
export function listRows(competitions) {
  const isUpcoming = ({ status }) => status === 'upcoming';
  const [current, ...past] = competitions.filter(item => !isUpcoming(item));
  const upcoming = competitions.filter(isUpcoming).reverse();
  const latestDecided = past.find(({ status }) => status === 'closed');
  const toRows = (section, items) =>
    items.map((competition, index) => ({
      competition,
      section: index === 0 ? section : null,
      hasPodium:
        competition === latestDecided && competition.winners.length > 0,
    }));
  return [
    ...(current ? [{ competition: current, isCurrent: true }] : []),
    ...toRows('upcoming', upcoming),
    ...toRows('past', past),
  ];
}
