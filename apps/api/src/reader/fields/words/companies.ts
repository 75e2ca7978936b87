import { WordList } from '../wordList';

/** Legal forms that mean nothing else, wherever they stand. */
export const LEGAL_FORMS = new WordList(`
inc, incorporated, corp, *corporation, llc, llp, pllc, *ltd, co ltd, *limited, plc, pvt, pvt ltd,
private limited, pty, pte, sdn bhd, bhd, berhad, tbk, *gmbh, mbh, kgaa, ohg, gbr, partg, mbb,
sarl, eurl, sasu, selarl, sprl, bvba, srl, srls, ltda, eireli, sa de cv, s de rl, sp z oo, sro,
kft, zrt, nyrt, oyj, ltd şti, san ve tic, san tic, công ty cổ phần, fze, fzco, fzc, fz llc, dmcc,
wll, pjsc, jsc, tnhh, công ty, cty, ооо, зао, оао, 株式会社, 有限会社, 合同会社, 合資会社,
合名会社, 法人, 国立大学法人, 公立大学法人, 学校法人, 医療法人, 独立行政法人, 社会福祉法人,
一般社団法人, 一般財団法人, 公益社団法人, 公益財団法人, 財團法人, 社團法人, 公司, 有限公司,
股份有限公司, 有限责任公司, 주식회사, 유한회사, 법인, 사단법인, 재단법인`);

/** Legal forms that are also initials, states or words, and count only after a name. */
export const CLOSING_LEGAL_FORMS = new WordList(`
co, company, lp, pc, ag, kg, ug, se, ev, ek, eg, sa, sas, snc, spa, sl, slu, sau, sac, cia, cie,
lda, bv, nv, vof, ab, as, asa, aps, oy, ou, uab, sia, doo, kk, sp j, sp k, est, scs, vos, bt,
kkt, hb, kb`);

/** Legal forms that count only before a name. */
export const OPENING_LEGAL_FORM =
  /^(?:(?:PT|CV|UD|UAB|SIA|PPHU|PHU|FHU|M\/[sS])[. ]|\([株有주유사재]\))|\([株有주유]\)$/;

/** Nouns that say that a name is an organisation's. */
export const ORGANISATION_WORDS = new WordList(`
*group, holding, holdings, *industries, *enterprises, enterprise, *technologies, *solutions,
*systems, *associates, partners, partnership, ventures, brothers, bros, sons, agency, agencies,
firm, labs, laboratories, laboratory, *studio, studios, works, mills, factory, traders,
*university, college, institute, institution, school, academy, polytechnic, *hospital, hospitals,
*clinic, centre, center, foundation, association, society, federation, council, chamber, chambers,
commission, authority, ministry, embassy, consulate, bureau, trust, fund, union, alliance,
cooperative, bank, volksbank, raiffeisenbank, church, museum, library, gallery, club, hotel,
hotels, resort, resorts, inn, restaurant, cafe, bistro, grill, bakery, brewery, winery, salon,
boutique, shop, store, stores, mart, emporium, pharmacy, garage, farm, farms, airlines, airways,
motors, law office, law offices, establishment, city of, county of, state of, government of,
department of state, pub, tavern, diner, deli, lounge, steakhouse, supermarket, gym, barbershop,
parlour, parlor, hostel, motel, lodge, guest house, vineyards, theatre, theater, gruppe,
*universität, *hochschule, *institut, *klinik, *klinikum, krankenhaus, *praxis, *kanzlei, *büro,
*agentur, *werk, *werke, *werkstatt, *verlag, *verband, *verein, *zentrum, *gesellschaft,
stiftung, *apotheke, sparkasse, autohaus, bäckerei, metzgerei, druckerei, brauerei, schreinerei,
tischlerei, gasthof, gasthaus, weingut, *fabrik, *manufaktur, *schule, imprimerie, pharmacie,
brasserie, pâtisserie, librairie, menuiserie, auberge, söhne, groupe, société, cabinet, agence,
atelier, maison, établissements, université, école, hôpital, clinique, laboratoire, banque,
boulangerie, domaine, grupo, universidad, universidade, faculdade, instituto, escuela, escola,
colegio, clínica, consultorio, fundación, fundação, asociación, asociados, associados, banco,
estudio, despacho, bufete, taller, tienda, loja, farmacia, restaurante, pizzeria, pizzaria,
padaria, papelaria, drogaria, marcenaria, serralheria, vidraçaria, lanchonete, churrascaria,
barbearia, gráfica, ótica, óptica, pousada, transportadora, metalúrgica, ferretería, panadería,
peluquería, librería, imprenta, bodega, bodegas, talleres, corporación, compañía, companhia,
cooperativa, distribuidora, constructora, construtora, comercializadora, inmobiliaria,
imobiliária, indústria, industrias, comércio, gruppo, università, politecnico, istituto, azienda,
agenzia, officine, ristorante, trattoria, fratelli, e figli, e hijos, et fils, hermanos, irmãos,
associati, banca, groep, universiteit, hogeschool, *kantoor, *bedrijf, universitet, *högskola,
yliopisto, grupa, uniwersytet, politechnika, szkoła, kancelaria, biuro, zakład, przedsiębiorstwo,
firma, gabinet, sklep, hurtownia, pracownia, centrum, univerzita, egyetem, üniversitesi,
hastanesi, bankası, sanayi, ticaret, bürosu, universitas, universiti, toko, syarikat, kedai,
ministère, ministerio, ministero, *ministerium, ministerie, ministerstwo, ministerul, bakanlığı,
kementerian, pemerintah, lembaga, dinas, ambassade, embajada, embaixada, ambasciata, botschaft,
bundesamt, municipality, mairie, ville de, ayuntamiento, ajuntament, municipalidad, prefeitura,
gobierno, governo, comune di, gemeente, kommun, kommune, urząd, belediyesi, câmara municipal,
depósito, carnicería, taquería, cafetería, veterinaria, osteria, agriturismo, château, restoran,
warung, yayasan, koperasi, eczanesi, khách sạn, nhà hàng, đại học, ngân hàng, tập đoàn, bệnh viện,
cửa hàng, trung tâm, 集团, 集團, 大学, 大學, 学院, 學院, 学校, 銀行, 银行, 病院, 医院, 醫院, 診所,
事務所, 事务所, 研究所, 研究院, 協会, 协会, 協會, 組合, 機構, 商事, 商会, 商店, 商行, 工業, 産業,
製作所, 工務店, 工房, 市役所, 政府, 食堂, 旅館, 餐厅, 餐廳, 식당, 酒店, 飯店, 企業, 實業, 实业,
クリニック, ホテル, スタジオ, ホールディングス, 그룹, 대학교, 연구원, 은행, 병원, 의원, 사무소,
협회, 재단, 공사, 공단, 산업, 상사, 학원`);

/** East Asian shops, works and public bodies are told by their last character. */
export const ORGANISATION_ENDINGS = new WordList('店, 庵, 館, 馆, 社, 院, 厂, 廠, 市, 県, 省, 庁');

/** Lines of business. They end many company names, but also fill slogans and lists of services. */
export const TRADE_WORDS = new WordList(`
technology, *tech, software, electronics, electric, electrical, electricals, engineering,
engineers, consulting, consultants, consultancy, advisors, advisory, services, service,
international, global, worldwide, overseas, trading, exports, imports, impex, logistics, freight,
shipping, cargo, transport, distribution, distributors, suppliers, supply, supplies,
manufacturing, industrial, industry, products, equipment, machinery, tools, instruments, devices,
components, materials, metals, steel, plastics, polymers, chemicals, textiles, garments, fashion,
fashions, packaging, printing, printers, press, publishing, media, communications, telecom,
networks, network, digital, computers, semiconductor, robotics, automation, automotive,
automobiles, auto, aerospace, aviation, marine, energy, power, solar, oil, gas, mining,
construction, constructions, contracting, contractors, builders, developers, properties, realty,
realtors, real estate, estates, homes, mortgage, insurance, financial, finance, capital,
investment, investments, securities, wealth, management, marketing, advertising, design, designs,
graphics, creative, creations, productions, entertainment, photography, interiors, furniture,
architects, architecture, attorneys, lawyers, solicitors, advocates, accountants, law, legal,
medical, health, healthcare, dental, dentistry, *pharma, pharmaceuticals, therapeutics,
diagnostics, *sciences, research, analytics, foods, food, beverages, catering, coffee, kitchen,
cuisine, pizza, sushi, bar, wines, travel, travels, tours, tourism, holidays, events, fitness,
yoga, beauty, hair, nail, nails, jewellers, jewelers, jewellery, jewelry, optical, flowers,
florist, plumbing, heating, roofing, landscaping, cleaning, repair, security, agro, pest control,
painting, flooring, remodeling, towing, movers, rentals, taxi, limousine, tires, tyres, cycles,
tailors, sweets, caterers, opticals, opticians, stationery, hardware, ceramics, granites,
fabrics, apparel, forgings, castings, pumps, cables, lighting, wireless, instrumentation,
infrastructure, *tronics, *technics, *metrics, chiropractic, orthodontics, pediatrics, wellness,
tattoo, staffing, recruitment, resources, outfitters, *technik, *bau, *handel, *systeme,
*beratung, *logistik, spedition, immobilien, *versicherung, architekten, rechtsanwälte, conseil,
avocats, immobilier, assurances, transports, informatique, servicios, serviços, soluciones,
soluções, sistemas, tecnología, ingeniería, engenharia, consultoría, consultores, abogados,
advogados, advocacia, arquitectos, arquitetura, seguros, transportes, logística, construcciones,
alimentos, informática, eletrônica, móveis, imóveis, peças, pneus, tintas, materiais,
equipamentos, embalagens, contabilidade, odontologia, veículos, turismo, viajes, servizi,
impianti, costruzioni, assicurazioni, legale, advocaten, *techniek, arkitekter, *teknik, usługi,
serwis, inşaat, makina, makine, tekstil, gıda, otomotiv, mühendislik, yazılım, bilişim,
teknoloji, turizm, lojistik, sigorta, hukuk, thương mại, dịch vụ, sản xuất, xây dựng, đầu tư,
công nghệ, 科技, 電子, 电子, 貿易, 贸易, 建設, 電機, 不動産, システム, サービス, 전자, 건설,
테크, 시스템, 공업, 코리아, 무역, 솔루션`);

/** Marks, memberships and parent brands, printed beside the company's own name. */
export const ENDORSEMENT_WORDS = new WordList(`
iso, iatf, cmmi, haccp, certified, accredited, approved, authorised, authorized, recognised,
recognized, affiliated, member of, member firm, member fdic, subsidiary, division of, unit of,
part of, brand of, venture of, undertaking, formerly, powered by, gold partner, silver partner,
independently owned, equal housing, award, winner, zertifiziert, ein unternehmen, certifié,
filiale, una empresa, uma empresa`);
