import { EMPTY_CONTACT_FIELDS } from '../src';

/** A contact from a name such as "Ann Lee" and any other fields; `phone` and `email` add one each. */
export function person(name, { phone, email, ...fields } = {}) {
  const [first_name = '', ...rest] = name.split(' ');
  return {
    ...EMPTY_CONTACT_FIELDS,
    first_name,
    last_name: rest.join(' '),
    emails: email ? [email] : [],
    phones: phone ? [{ label: 'work', number: phone }] : [],
    ...fields,
  };
}
