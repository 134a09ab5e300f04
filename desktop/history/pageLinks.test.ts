import { formatPageLink, parsePageLink } from './pageLinks';

it.each([
  ['Week.2027-01-04-to-DayDetail.2027-01-05', 'Week.2027-01-04-to-DayDetail.2027-01-05'],
  ['Reports-to-EntryList.2027-01-01.2027-01-31', 'Reports-to-EntryList.2027-01-01.2027-01-31'],
  ['Reports.schoolYear', 'Reports.schoolYear'],
  ['Reports.month.2026-12-31-to-Budget.b1', 'Reports.month.2026-12-31-to-Budget.b1'],
  ['Reports.2027-01-04.2027-01-20', 'Reports.2027-01-04.2027-01-20'],
  ['Reports.2027-01-20.2027-01-04', 'Today'],
  ['Reports.2010-01-01.2027-01-04', 'Today'],
  ['Settings-to-Categories', 'Settings-to-Categories'],
  ['Week-to-DayDetail.2027-02-30', 'Week'],
  ['Week-to-DayDetail', 'Week'],
  ['Categories', 'Today'],
  ['constructor', 'Today'],
  ['', 'Today'],
])('opens the link "%s" as "%s"', (link, expected) => {
  expect(formatPageLink(parsePageLink(link))).toBe(expected);
});
