import '../../test/native/mocks/nativeModules';
import { getCountry } from 'react-native-localize';
import { resolveLocale } from '../model/language';
import { localization } from './localization';

it("formats numbers for Latin America, not for Spain, in the library's region UN", () => {
  getCountry.mockReturnValueOnce('UN');

  const { formatTag } = resolveLocale('es', localization.getPhoneLocale());

  expect(new Intl.NumberFormat(formatTag).format(1.5)).toBe('1.5');
});
