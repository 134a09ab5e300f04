import { parseAdjustmentDraft, toAdjustmentDraft } from './adjustmentDraft';

const PAYOUT = { date: '2026-12-15', minutes: -630, reason: 'Paid out' };
const DRAFT = toAdjustmentDraft(PAYOUT);

it('parses the direction as the sign, and trims the reason', () => {
  const draft = { ...DRAFT, hoursText: '10,5', reason: ' Paid \n out ' };

  expect(parseAdjustmentDraft(draft, []).fields).toEqual(PAYOUT);
});

it.each([
  [{ hoursText: '0' }, { hoursText: 'invalidHours' }],
  [{ hoursText: '-5' }, { hoursText: 'invalidHours' }],
  [{ hoursText: '100000' }, { hoursText: 'invalidHours' }],
  [{ reason: ' ' }, { reason: 'noReason' }],
  [{ reason: 'x'.repeat(81) }, { reason: 'reasonTooLong' }],
  [{ date: '0026-12-15' }, { date: 'unsupportedDate' }],
])('rejects %j', (changes, errors) => {
  expect(parseAdjustmentDraft({ ...DRAFT, ...changes }, [])).toEqual({ fields: null, errors });
});

it('rejects a duplicate, which would resolve to one adjustment', () => {
  const { errors } = parseAdjustmentDraft({ ...DRAFT, reason: 'paid out' }, [PAYOUT]);

  expect(errors).toEqual({ reason: 'duplicate' });
});
