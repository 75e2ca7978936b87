// Everyone here is made up, and so are their companies.

export type DemoContact = {
  name: [first: string, last: string];
  title: string;
  company: string;
  email?: string;
  phone?: string;
  mobile?: string;
  address?: string;
  tags?: string[];
  /** By the field's label. */
  custom?: Record<string, string>;
  notes?: string[];
  task?: { title: string; dueInDays: number; priority?: 'low' | 'high'; done?: boolean };
  /** Entered by hand, so there is no photo. */
  typed?: boolean;
  deleted?: boolean;
};

/** Met at the show that is running now, newest first. */
export const MET_THIS_WEEK: DemoContact[] = [
  {
    name: ['Amara', 'Okafor'],
    title: 'Head of Operations',
    company: 'Brightwater Foods',
    email: 'amara.okafor@brightwater.example',
    phone: '+44 20 7946 0142',
    mobile: '+44 7700 900418',
    address: '14 Canal Wharf, Leeds LS11 5PS',
    tags: ['Hot lead', 'Food and drink'],
    custom: { Budget: '180000', Interest: 'Palletising', 'Current supplier': 'Packs by hand' },
    notes: [
      'Two new lines open in the autumn. Wants one arm on trial before then.',
      'Came back with her plant manager. He asked about wash-down ratings.',
    ],
    task: { title: 'Send the trial agreement', dueInDays: 1, priority: 'high' },
  },
  {
    name: ['Jörg', 'Müller'],
    title: 'Leiter Einkauf',
    company: 'Rheintal Getränke GmbH',
    email: 'j.mueller@rheintal.example',
    phone: '+49 221 4710 231',
    address: 'Hafenstraße 8, 50678 Köln',
    tags: ['Food and drink', 'DACH'],
    custom: { Interest: 'Picking' },
    notes: ['Prefers German. Comparing three offers this quarter.'],
    task: { title: 'Send the German price list', dueInDays: 2 },
  },
  {
    name: ['美咲', '高橋'],
    title: '生産技術部 部長',
    company: '株式会社みなと精密機械製作所',
    email: 'takahashi@minato-seimitsu.example',
    phone: '+81 3 5550 0137',
    address: '東京都港区海岸3丁目9-15',
    tags: ['Reseller'],
    notes: ['日本での販売代理店契約に関心あり。来月、工場見学を希望。'],
  },
  {
    name: ['Lucía', 'Fernández'],
    title: 'Plant Director',
    company: 'Olivares del Sur',
    email: 'lucia@olivaresdelsur.example',
    mobile: '+34 655 501 274',
    tags: ['Hot lead', 'Food and drink'],
    custom: { Budget: '95000' },
    task: { title: 'Book a line audit in Seville', dueInDays: 3, priority: 'high' },
  },
  {
    name: ['Maximiliane', 'Freifrau von Hohenberg-Waldstetten'],
    title: 'Stellvertretende Bereichsleiterin Verpackungsmaschineninstandhaltung',
    company: 'Süddeutsche Arzneimittelverpackungsgesellschaft mbH & Co. KG',
    email: 'maximiliane.hohenberg-waldstetten@arzneimittelverpackung.example',
    phone: '+49 89 99998 412',
    address: 'Gewerbegebietsumgehungsstraße 148, 82467 Garmisch-Partenkirchen',
    tags: ['Pharma', 'DACH'],
    notes: ['Benötigt eine Reinraumtauglichkeitsbescheinigung vor der Investitionsentscheidung.'],
  },
  {
    name: ['Rahul', 'Mehta'],
    title: 'VP Supply Chain',
    company: 'Kaveri Pharma',
    email: 'rahul.mehta@kaveripharma.example',
    mobile: '+91 98200 55014',
    tags: ['Pharma'],
    custom: { Interest: 'Line monitoring' },
  },
  {
    name: ['Ingrid', 'Søndergaard'],
    title: 'Automation Engineer',
    company: 'Nordlys Mejeri',
    email: 'ingrid@nordlysmejeri.example',
    phone: '+45 70 55 01 62',
    tags: ['Customer', 'Food and drink'],
    notes: ['Happy with the first two arms. May need a third for the butter line.'],
  },
  {
    name: ['Daniel', 'Whitfield'],
    title: 'Senior Buyer',
    company: 'Pennine Logistics',
    email: 'd.whitfield@pennine.example',
    phone: '+44 161 496 0735',
  },
  {
    name: ['Chloé', 'Marchand'],
    title: 'Editor',
    company: 'Emballage Hebdo',
    email: 'chloe@emballagehebdo.example',
    mobile: '+33 6 39 98 14 27',
    tags: ['Press'],
    task: { title: 'Send press photos', dueInDays: 1, priority: 'low' },
    typed: true,
  },
  {
    name: ['Min-jun', 'Park'],
    title: 'Business Development Manager',
    company: 'Hanbit Systems',
    email: 'mj.park@hanbit.example',
    phone: '+82 2 555 0193',
    tags: ['Reseller'],
  },
  {
    name: ['Fatima', 'Al-Mansoori'],
    title: 'Procurement Lead',
    company: 'Gulf Date Packers',
    email: 'fatima@gulfdates.example',
    mobile: '+971 50 555 0178',
    tags: ['Hot lead'],
  },
  {
    name: ['Tomasz', 'Wiśniewski'],
    title: 'Maintenance Manager',
    company: 'Baltic Cartons',
    email: 'tomasz@balticcartons.example',
    phone: '+48 58 555 01 46',
  },
  {
    name: ['D.', 'Whitfield'],
    title: 'Head of Purchasing',
    company: 'Pennine Logistics Group',
    phone: '+44 161 496 0735',
    mobile: '+44 7700 900256',
    notes: ['Asked for a quote for the Rochdale depot.'],
  },
  {
    name: ['Grace', 'Adeyemi'],
    title: 'Warehouse Manager',
    company: 'Pennine Logistics',
    email: 'g.adeyemi@pennine.example',
    mobile: '+44 7700 900731',
    typed: true,
  },
  {
    name: ['Victor', 'Lang'],
    title: 'Account Executive',
    company: 'Standcraft Exhibitions',
    email: 'victor@standcraft.example',
    phone: '+44 121 496 0388',
    deleted: true,
  },
];

export const MET_LAST_MONTH: DemoContact[] = [
  {
    name: ['Sofia', 'Bianchi'],
    title: 'Chief Operating Officer',
    company: 'Pastificio Aurelia',
    email: 's.bianchi@aurelia.example',
    phone: '+39 051 555 0129',
    tags: ['Hot lead', 'Food and drink'],
    custom: { Budget: '240000', Interest: 'Palletising' },
    notes: ['The board meets this month. She needs the payback figures first.'],
    task: { title: 'Call about the payback figures', dueInDays: -2, priority: 'high' },
  },
  {
    name: ['Pieter', 'van der Meer'],
    title: 'Technical Director',
    company: 'Polderbloem Export',
    email: 'pieter@polderbloem.example',
    mobile: '+31 6 5550 1834',
    tags: ['Customer'],
    task: { title: 'Renew the service contract', dueInDays: -1 },
  },
  {
    name: ['Emily', 'Carter'],
    title: 'Director of Engineering',
    company: 'Lakeshore Fulfillment',
    email: 'ecarter@lakeshore.example',
    phone: '+1 312 555 0164',
    address: '880 W Fulton St, Chicago, IL 60607',
    task: { title: 'Share the Groningen case study', dueInDays: -12, done: true },
  },
  {
    name: ['João', 'Pereira'],
    title: 'Industrial Manager',
    company: 'Café Serra Alta',
    email: 'joao@serraalta.example',
    mobile: '+55 11 95550 0172',
    tags: ['Food and drink'],
    task: { title: 'Introduce our partner in São Paulo', dueInDays: -4 },
  },
  {
    name: ['Anneliese', 'Gruber'],
    title: 'Quality Manager',
    company: 'Alpenkraut Naturarznei',
    email: 'gruber@alpenkraut.example',
    phone: '+43 512 555 018',
    tags: ['Pharma', 'DACH'],
  },
  {
    name: ['Wei', 'Tan'],
    title: 'Managing Director',
    company: 'Merlion Automation',
    email: 'wei.tan@merlion.example',
    phone: '+65 6555 0148',
    tags: ['Reseller'],
    notes: ['Covers Singapore and Malaysia, with six service engineers.'],
  },
  {
    name: ['Siobhán', "O'Connell"],
    title: 'Production Planner',
    company: 'Corrib Seafoods',
    email: 'siobhan@corrib.example',
    phone: '+353 20 912 0155',
    task: { title: 'Check in after their refit', dueInDays: 9 },
  },
  {
    name: ['Mehmet', 'Yılmaz'],
    title: 'Export Manager',
    company: 'Ege Ambalaj',
    email: 'mehmet@egeambalaj.example',
    mobile: '+90 532 555 01 87',
    typed: true,
  },
  {
    name: ['Thandiwe', 'Nkosi'],
    title: 'Projects Engineer',
    company: 'Cape Orchard Co-op',
    email: 'thandiwe@capeorchard.example',
    phone: '+27 21 555 0119',
    tags: ['Food and drink'],
  },
  {
    name: ['Lars', 'Ekström'],
    title: 'Founder',
    company: 'Fjällbryggeriet',
    email: 'lars@fjallbryggeriet.example',
    mobile: '+46 70 174 06 21',
  },
];
