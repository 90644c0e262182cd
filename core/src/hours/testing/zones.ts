export const HELSINKI = [
  { from: '2026-10-25T01:00:00Z', offsetMin: 120 },
  { from: '2027-03-28T01:00:00Z', offsetMin: 180 },
  { from: '2027-10-31T01:00:00Z', offsetMin: 120 },
];

/** Its clocks change at midnight. */
export const SANTIAGO = [
  { from: '2026-09-06T04:00:00Z', offsetMin: -180 },
  { from: '2027-04-04T03:00:00Z', offsetMin: -240 },
  { from: '2027-09-05T04:00:00Z', offsetMin: -180 },
];

/** Its clocks change by half an hour. */
export const LORD_HOWE = [
  { from: '2026-10-03T15:30:00Z', offsetMin: 660 },
  { from: '2027-04-03T15:00:00Z', offsetMin: 630 },
  { from: '2027-10-02T15:30:00Z', offsetMin: 660 },
];
