import { getCountries } from 'libphonenumber-js';
import { WordList, squash } from '../wordList';

const LANGUAGES = 'en de fr es pt it nl sv da nb fi pl cs hu ro tr id vi ja zh ko'.split(' ');

const SHORT_COUNTRY_NAMES = {
  USA: 'US',
  'United States of America': 'US',
  UK: 'GB',
  England: 'GB',
  Scotland: 'GB',
  'Northern Ireland': 'GB',
  UAE: 'AE',
  KSA: 'SA',
  Korea: 'KR',
  PRC: 'CN',
  ROC: 'TW',
  'Hong Kong': 'HK',
  Turkey: 'TR',
  'The Netherlands': 'NL',
  'Czech Republic': 'CZ',
};

/** A short name in one language is too often an ordinary word in another. */
const SHORT_LATIN_WORD = /^\p{sc=Latin}{1,4}$/u;

function countryNamesIn(language: string): [name: string, region: string][] {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries()
    .map((region): [string, string] => [names.of(region) ?? region, region])
    .filter(([name]) => language === 'en' || !SHORT_LATIN_WORD.test(name));
}

/** From a country's squashed name, in any of the languages, to its ISO code. */
export const REGION_BY_COUNTRY = new Map(
  [...LANGUAGES.flatMap(countryNamesIn), ...Object.entries(SHORT_COUNTRY_NAMES)].map(
    ([name, region]) => [squash(name), region],
  ),
);

const COUNTRY_NAMES = [...REGION_BY_COUNTRY.keys()].join();
export const COUNTRIES = new WordList(COUNTRY_NAMES);

export const US_STATES =
  `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO
MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY`.split(/\s/);

/** American, Canadian, Australian and Brazilian states. */
export const STATE_CODES =
  new WordList(`${US_STATES.join()}, ON, QC, BC, AB, MB, SK, NS, NB, NSW, VIC,
QLD, TAS, SP, RJ, MG, RS, PR, BA, PE, CE, GO, DF, ES`);

const STATES = `
alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, hawaii,
idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts,
michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, new hampshire, new jersey,
new mexico, north carolina, south carolina, north dakota, south dakota, ohio, oklahoma, oregon,
pennsylvania, rhode island, tennessee, texas, utah, vermont, virginia, washington, wisconsin,
wyoming, ontario, quebec, alberta, british columbia, manitoba, saskatchewan, nova scotia,
new south wales, nsw, queensland, qld, wales, andhra pradesh, assam, bihar, chhattisgarh, goa,
gujarat, haryana, himachal pradesh, jharkhand, karnataka, kerala, madhya pradesh, maharashtra,
odisha, punjab, rajasthan, tamil nadu, telangana, uttar pradesh, uttarakhand, west bengal,
selangor, johor, sarawak, sabah, guangdong, zhejiang, jiangsu, shandong, fujian, sichuan, hebei,
henan, gyeonggi`;

const CITIES = `
new york, los angeles, chicago, houston, phoenix, philadelphia, san antonio, san diego, dallas,
san jose, austin, san francisco, seattle, denver, boston, las vegas, portland, atlanta, miami,
orlando, detroit, minneapolis, nashville, new orleans, baltimore, pittsburgh, cleveland,
st louis, salt lake city, toronto, montreal, vancouver, calgary, ottawa, london, manchester,
birmingham, leeds, liverpool, bristol, glasgow, edinburgh, cardiff, belfast, cambridge, oxford,
dublin, berlin, hamburg, münchen, munich, köln, cologne, frankfurt, stuttgart, düsseldorf,
leipzig, dresden, hannover, nürnberg, bremen, wien, vienna, graz, zürich, basel, bern, genève,
geneva, lausanne, paris, lyon, marseille, toulouse, bordeaux, lille, nantes, strasbourg,
brussels, bruxelles, antwerpen, amsterdam, rotterdam, utrecht, den haag, eindhoven, madrid,
barcelona, valencia, sevilla, bilbao, lisboa, lisbon, porto, roma, rome, milano, milan, torino,
napoli, bologna, firenze, verona, stockholm, göteborg, malmö, oslo, copenhagen, københavn,
helsinki, warszawa, warsaw, kraków, wrocław, poznań, gdańsk, łódź, praha, prague, brno,
bratislava, budapest, bucharest, athens, moscow, kyiv, istanbul, ankara, izmir, bursa, antalya,
dubai, abu dhabi, sharjah, ajman, doha, riyadh, jeddah, dammam, muscat, manama, amman, beirut,
tel aviv, tehran, cairo, casablanca, tunis, lagos, abuja, accra, nairobi, johannesburg,
cape town, durban, mumbai, navi mumbai, delhi, new delhi, bangalore, bengaluru, hyderabad,
secunderabad, chennai, kolkata, pune, ahmedabad, surat, jaipur, lucknow, kanpur, nagpur, indore,
thane, bhopal, visakhapatnam, vijayawada, patna, vadodara, rajkot, ludhiana, nashik, gurgaon,
gurugram, noida, ghaziabad, faridabad, chandigarh, coimbatore, madurai, kochi, bhubaneswar,
karachi, lahore, islamabad, rawalpindi, dhaka, chittagong, colombo, kathmandu, bangkok,
kuala lumpur, petaling jaya, shah alam, penang, jakarta, surabaya, bandung, manila, makati,
quezon city, cebu, hanoi, ho chi minh, hcmc, hcm, da nang, yangon, phnom penh, beijing, shanghai,
shenzhen, guangzhou, dongguan, hangzhou, suzhou, ningbo, nanjing, chengdu, wuhan, tianjin,
qingdao, xiamen, kowloon, taipei, taichung, hsinchu, kaohsiung, seoul, busan, incheon, daejeon,
tokyo, osaka, kyoto, nagoya, yokohama, fukuoka, sydney, melbourne, brisbane, perth, adelaide,
auckland, wellington, são paulo, rio de janeiro, belo horizonte, brasília, curitiba,
porto alegre, recife, fortaleza, campinas, buenos aires, bogotá, medellín, caracas, quito,
montevideo, mexico city, ciudad de méxico, cdmx, guadalajara, monterrey, 東京, 大阪, 名古屋,
横浜, 北京, 上海, 深圳, 广州, 台北, 서울, 부산`;

/** Countries, the states of some, and the world's main business cities. */
export const PLACES = new WordList([COUNTRY_NAMES, STATES, CITIES].join());
