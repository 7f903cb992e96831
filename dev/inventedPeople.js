import seedrandom from 'seedrandom';
import { daysAfter } from '../common/rules/dates.js';

const names = (list) => list.split(', ');

const ARABIC = {
  female: names(
    'فاطمة, مريم, خديجة, عيشة, أم الخير, توت, زينبو, السالكة, آمنة, فاطمتو, لالة, النانة, منينة, اخويرة, أم كلثوم, الزهراء',
  ),
  male: names(
    'محمد الأمين, أحمد, سيدي, عبد الله, الشيخ, المختار, إسلم, باب, محفوظ, سالم, الداه, يسلم, حمود, أحمدو, الناجي, بلال, مسعود, عبد الرحمن, امبارك, يحيى',
  ),
};
const LATIN = {
  female: names(
    'Aïssata, Coumba, Hawa, Fatimata, Dieynaba, Penda, Kadiata, Houleye, Mariam, Rougui, Salamata, Ndèye, Sira, Maïmouna, Tacko, Fama',
  ),
  male: names(
    'Amadou, Mamadou, Oumar, Demba, Samba, Abou, Yéro, Harouna, Alassane, Saïdou, Moussa, Bocar, Kalidou, Thierno, Sileye, Doudou, Hamady, Malal',
  ),
  family: names(
    'Diallo, Sow, Bâ, Kane, N’Diaye, Sy, Wade, Sarr, Thiam, Niang, Dia, Ly, Diop, Gaye, Fall, Wane, Camara, Soumaré, Diagana, M’Bodj, Tall, Lam, Dièye, Koréra',
  ),
};

/** The same seed always gives the same choices. */
export const seededChance = (seed) => {
  const random = seedrandom(String(seed));
  const below = (limit) => Math.floor(random() * limit);
  const hex = (length) =>
    below(16 ** length)
      .toString(16)
      .padStart(length, '0');
  return {
    below,
    happens: (share) => random() < share,
    oneOf: (options) => options[below(options.length)],
    someOf(options, count) {
      const chosen = new Set();
      while (chosen.size < Math.min(count, options.length)) chosen.add(options[below(options.length)]);
      return [...chosen];
    },
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
};

export const inventName = (chance, gender) => {
  const father = () => chance.oneOf(ARABIC.male);
  if (chance.happens(0.4))
    return `${chance.oneOf(ARABIC[gender])} ${gender === 'female' ? 'منت' : 'ولد'} ${father()}${chance.happens(0.5) ? ` ${father()}` : ''}`;
  return [chance.oneOf(LATIN[gender]), chance.happens(0.6) && chance.oneOf(LATIN.male), chance.oneOf(LATIN.family)]
    .filter(Boolean)
    .join(' ');
};

/** A student's personal fields. Each `serial` gives its own national ID. */
export const inventPerson = (chance, serial) => {
  const gender = chance.happens(0.54) ? 'female' : 'male';
  const born = daysAfter('1964-01-01', chance.below(16_000));
  const birthYearOnly = chance.happens(0.3);
  return {
    fullName: inventName(chance, gender),
    gender,
    birthDate: birthYearOnly ? `${born.slice(0, 4)}-07-01` : born,
    birthYearOnly,
    nationalId: chance.happens(0.75)
      ? `${chance.below(1000)}${String(serial).padStart(7, '0')}`.padStart(10, '0')
      : null,
    phone: chance.happens(0.65) ? String(20_000_000 + chance.below(29_000_000)) : null,
  };
};

export const inventMark = (chance, presence = 0.82) => {
  if (chance.happens(presence)) return 'present';
  return chance.happens(0.3) ? 'excused' : 'absent';
};
