import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { accepted, refused, type Parsed } from './parsed';

/** A Brazilian mobile or landline in any usual spelling, as E.164. */
export function parsePhone(typed: string): Parsed<string> {
  if (typed.includes('@')) return refused('phone_invalid');
  const dialled = typed.replace(/[^\d+]/g, '').replace(/^0055/, '+55');
  if (/^(\+55)?\d{8,9}$/.test(dialled)) return refused('phone_missing_ddd');

  const phone = parsePhoneNumberFromString(dialled, 'BR');
  if (phone?.country !== 'BR') return refused('phone_invalid');
  // Adding the 9 silently could turn a cut-off number into a stranger's.
  if (
    /^\d\d[6-9]\d{7}$/.test(phone.nationalNumber) &&
    !/^0[389]00/.test(dialled)
  ) {
    return refused('phone_missing_ninth_digit');
  }
  const type = phone.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE'
    ? accepted(phone.number)
    : refused('phone_invalid');
}

const MOBILE_E164_LENGTH = 14;

export function parseMobile(typed: string): Parsed<string> {
  const phone = parsePhone(typed);
  return phone.ok && phone.value.length !== MOBILE_E164_LENGTH
    ? refused('phone_not_mobile')
    : phone;
}
