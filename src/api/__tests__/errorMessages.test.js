import openApiDocument from '../../../server/openapi.json';
import { errors } from '../../i18n/locales/en/errors';
import { getErrorMessage } from '../errors';

// The sign-out and the stretch sync show notices of their own for these.
const SEPARATELY_REPORTED_CODES = ['invalid_session', 'stretch_already_active'];

// Only a defect in the app sends a request that gets one of these.
const CLIENT_DEFECT_CODES = [
  'goer_role_required',
  'id_conflict',
  'sender_role_required',
];

const USER_FACING_CODES = openApiDocument.components.schemas.ErrorCode.enum
  .filter((code) => !SEPARATELY_REPORTED_CODES.includes(code))
  .filter((code) => !CLIENT_DEFECT_CODES.includes(code));

it.each(USER_FACING_CODES)('has user text for %s', (code) => {
  expect(getErrorMessage({ data: { code } })).not.toBe(errors.unexpected);
});

it.each([
  ['an unknown code', { status: 400, data: { code: 'new', detail: 'id=1' } }],
  ["a proxy's response", { status: 502, data: '<html>Bad Gateway</html>' }],
])('gives the general text for %s', (description, error) => {
  expect(getErrorMessage(error)).toBe(errors.unexpected);
});
