import { activateLocale } from '../src/i18n/locale';
import { resolveLocale } from '../src/model/language';
import { FakeLocalization } from './fakes/fakeLocalization';

beforeEach(() => activateLocale(resolveLocale('system', new FakeLocalization().getPhoneLocale())));
