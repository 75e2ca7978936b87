import { WordList } from '../wordList';

const ENGLISH = `
*manager, mgr, *director, dir, *president, vp, svp, evp, avp, ceo, cfo, coo, cto, cio, cmo, cco,
cso, cpo, cro, cdo, chro, ciso, cmd, gm, dgm, agm, chairman, chairwoman, chairperson, chair,
*founder, owner, co owner, proprietor, proprietress, prop, partner, principal, *officer,
*executive, exec, head, chief, lead, leader, *supervisor, superintendent, *coordinator,
*administrator, *assistant, asst, associate, *secretary, treasurer, controller, comptroller,
trustee, board member, member of the board, member of technical staff, *engineer, *developer,
programmer, *architect, *designer, *analyst, *scientist, *researcher, fellow, *technician,
*ologist, *specialist, expert, *consultant, *advisor, adviser, strategist, planner,
*representative, rep, agent, broker, realtor, salesman, saleswoman, salesperson, buyer, purchaser,
merchandiser, trader, underwriter, banker, economist, actuary, *accountant, auditor, bookkeeper,
cashier, clerk, attorney, lawyer, solicitor, barrister, advocate, counsel, counselor, counsellor,
paralegal, notary, judge, mediator, *professor, lecturer, instructor, teacher, tutor, trainer,
coach, mentor, educator, dean, provost, rector, chancellor, registrar, librarian, curator,
student, candidate, scholar, postdoc, intern, trainee, apprentice, physician, *surgeon, dentist,
*dontist, *therapist, *iatrist, *trician, optometrist, optician, pharmacist, nurse, midwife,
practitioner, chiropractor, osteopath, veterinarian, dietitian, nutritionist, hygienist,
acupuncturist, chemist, physicist, statistician, *grapher, artist, illustrator, animator, *writer,
author, editor, journalist, reporter, correspondent, producer, publisher, translator, interpreter,
musician, composer, *stylist, beautician, esthetician, decorator, chef, sommelier, winemaker,
electrician, plumber, carpenter, mechanic, machinist, foreman, operator, installer, estimator,
surveyor, inspector, appraiser, valuer, assessor, adjuster, investigator, detective, recruiter,
evangelist, ambassador, liaison, organiser, organizer, facilitator, entrepreneur, investor,
freelancer, marketer, scrum master, captain, pilot, commander, lieutenant, sergeant, colonel,
commissioner, minister, consul, attache, mayor, councillor, senator, governor, pastor, chaplain,
in charge, receptionist, concierge, dispatcher, generalist, spokesperson, tester, drafter,
draughtsman, chauffeur, tour guide, hairdresser, welder, handyman, locksmith, sculptor, *icist,
actor, actress, auctioneer, conveyancer, headmaster, paramedic, sheriff, alderman, archivist,
scheduler, negotiator`;

const GERMANIC = `
*leiter, *leiterin, *leitung, *führer, *führerin, *führung, *inhaber, *inhaberin, inh, *vorstand,
vorstands, vorstandes, *vorsitzender, *vorsitzende, gesellschafter, gesellschafterin, prokurist,
prokuristin, *gründer, *gründerin, *direktor, *direktorin, *managerin, *berater, *beraterin,
*ingenieur, *ingenieurin, *entwickler, *entwicklerin, *referent, *referentin, *assistent,
*assistentin, assistenz, *arbeiter, *arbeiterin, *betreuer, *betreuerin, *kaufmann, *kauffrau,
*käufer, *käuferin, *anwalt, *anwältin, notar, notarin, *arzt, *ärztin, *meister, *meisterin,
*techniker, *technikerin, *architekt, *architektin, *prüfer, *prüferin, *makler, *maklerin,
*beauftragter, *beauftragte, *sprecher, *sprecherin, *therapeut, *therapeutin, *praktiker,
*praktikerin, *planer, *spezialist, *koordinator, sachverständiger, konstrukteur, professorin,
dozent, partnerin, redakteur, redakteurin, apotheker, fotograf, fotografin, designerin,
betriebswirt, *fachwirt, *spezialistin, *rätin, doktorand, doktorandin, arkitekt, *strateg,
*forskare, *forsker, *tutkija, eigenaar, oprichter, zaakvoerder, bestuurder, voorzitter,
*adviseur, *medewerker, *leider, *ontwikkelaar, *ontwerper, advocaat, *notaris, *makelaar, hoofd,
inkoper, verkoper, vertegenwoordiger, hoogleraar, onderzoeker, huisarts, tandarts, vd, *direktør,
*chef, *sjef, *leder, *ledare, *ingenjör, *ingeniør, *konsult, *konsulent, *rådgiver, *rådgivare,
*säljare, sælger, selger, *ägare, ejer, indehaver, grundare, *ansvarig, *ansvarlig, *utvecklare,
*utvikler, *udvikler, advokat, ordförande, *johtaja, *päällikkö, *asiantuntija, *insinööri,
*suunnittelija, yrittäjä, myyjä`;

const ROMANCE = `
*directeur, directrice, pdg, gérant, gérante, présidente, fondateur, fondatrice, cofondateur,
responsable, chargé de, chargée, chargé d, cheffe, conseiller, conseillère, consultante,
ingénieure, technicien, technicienne, assistante, attachée, associé, associée, avocat, avocate,
notaire, médecin, chirurgien, dentiste, pharmacien, infirmière, *thérapeute, ostéopathe,
architecte, développeur, graphiste, photographe, comptable, acheteur, acheteuse, professeur,
chercheur, maître de conférences, secrétaire, coordinateur, coordinatrice, délégué, déléguée,
dirigeant, gestionnaire, courtier, formateur, artisan, analyste, technico commercial, directora,
subdirector, *gerente, jefe, jefa, presidenta, vicepresidente, fundador, fundadora, cofundador,
socio, socia, propietario, propietaria, encargado, encargada, coordinador, coordinadora,
ejecutivo, ejecutiva, asesor, asesora, consultor, consultora, ingeniero, ingeniera, arquitecto,
arquitecta, abogado, abogada, contador, contadora, analista, técnico, especialista, representante,
vendedor, vendedora, diseñador, diseñadora, desarrollador, administrador, administradora,
supervisora, profesor, profesora, catedrático, investigador, médico, médica, cirujano, *ólogo,
*óloga, *terapeuta, agente, asistente, auxiliar, delegado, consejero, secretario, fotógrafo,
fotógrafa, diretor, diretora, chefe, coordenador, coordenadora, executivo, executiva, engenheiro,
engenheira, arquiteto, arquiteta, advogado, advogada, corretor, corretora, proprietário,
proprietária, assessor, assessora, assistente, gestor, gestora, desenvolvedor, comprador,
nutricionista, cirurgião, cirurgiã, superintendente, direttore, direttrice, amministratore,
amministratrice, responsabile, titolare, fondatore, dirigente, consulente, ingegnere, architetto,
avvocato, commercialista, geometra, progettista, impiegato, addetto, addetta, professore,
ricercatore, coordinatore, notaio, revisore, assessore, sindaco, perito, doctorant, doctorante,
au maire, propriétaire, compradora, alcalde, alcaldesa, subsecretario, contralor, contralora,
cabeleireira, cabeleireiro, eletricista, electricista, inginer, consilier, secretar`;

const EASTERN_EUROPEAN_AND_TURKISH = `
dyrektor, kierownik, kierowniczka, *prezes, właściciel, właścicielka, współwłaściciel,
specjalista, specjalistka, doradca, przedstawiciel, inżynier, handlowiec, menedżer, konsultant,
projektant, adwokat, radca, księgowa, księgowy, lekarz, stomatolog, programista, asystent,
asystentka, członek zarządu, ředitel, ředitelka, riaditeľ, jednatel, jednatelka, konateľ, vedoucí,
vedúci, majitel, manažer, manažerka, zástupce, poradce, předseda, *igazgató, *vezető, *mérnök,
tulajdonos, tanácsadó, ügyvéd, voditelj, rukovodilac, inspektor, vadovas, директор, менеджер,
руководитель, начальник, инженер, специалист, президент, заместитель, müdür, müdürü, yardımcısı,
başkan, başkanı, yönetici, yöneticisi, sorumlusu, uzman, uzmanı, mühendis, mühendisi, danışman,
danışmanı, temsilcisi, koordinatörü, direktörü, şef, şefi, kurucu, ortak, avukat, mimar, müşavir,
hekimi, üyesi, görevlisi, teknikeri, asistanı, yetkilisi`;

const SOUTH_EAST_ASIAN = `
direktur, manajer, kepala, pemilik, komisaris, pimpinan, ketua, konsultan, dosen, pengarah,
pengurus, pegawai, eksekutif, jurutera, pensyarah, penolong, giám đốc, trưởng phòng, phó phòng,
chủ tịch, nhân viên, chuyên viên, kỹ sư, quản lý, kế toán, luật sư, bác sĩ, giảng viên,
trưởng nhóm, trợ lý, cục trưởng, phụ trách`;

const EAST_ASIAN = `
代表, 店主, オーナー, 支配人, 代表取締役, 取締役, 執行役員, 役員, 監査役, 会長, 社長, 専務, 常務,
部長, 次長, 課長, 係長, 室長, 所長, 店長, 工場長, 局長, 院長, 園長, 校長, 学長, 館長, 班長,
センター長, グループ長, 理事, 理事長, 主任, 主査, 主幹, 主事, 参事, 顧問, 相談役, 担当, 秘書,
教授, 講師, 助教, 研究員, 技師, 医師, 薬剤師, 看護師, 弁護士, 弁理士, 税理士, 会計士, 書士,
建築士, 労務士, 診断士, 記者, 編集長, マネージャー, マネージャ, マネジャー, リーダー, チーフ,
ディレクター, プロデューサー, エンジニア, デザイナー, コンサルタント, アドバイザー, プランナー,
コーディネーター, スペシャリスト, ライター, 经理, 經理, 总监, 總監, 董事, 董事长, 董事長, 总裁,
總裁, 副总, 副總, 主席, 主管, 创始人, 創辦人, 合伙人, 合夥人, 负责人, 負責人, 执行官, 執行長,
技术官, 工程师, 工程師, 设计师, 設計師, 律师, 律師, 会计师, 會計師, 分析师, 建筑师, 医师, 醫師,
讲师, 研究员, 顾问, 专员, 專員, 助理, 特助, 協理, 襄理, 副理, 厂长, 廠長, 处长, 處長, 科长, 科長,
部长, 院长, 所长, 店长, 行长, 会长, 校长, 组长, 組長, 秘书, 秘书长, 业务员, 대표, 대표이사, 회장,
사장, 전무, 상무, 이사, 본부장, 부장, 차장, 과장, 대리, 주임, 사원, 팀장, 실장, 소장, 원장, 점장,
국장, 센터장, 파트장, 그룹장, 공장장, 지사장, 위원, 위원장, 고문, 수석, 책임, 선임, 연구원, 교수,
강사, 변호사, 변리사, 세무사, 회계사, 노무사, 법무사, 중개사, 건축사, 설계사, 의사, 전문의, 약사,
기자, 주무관, 사무관, 매니저, 디자이너, 엔지니어, 컨설턴트, 개발자, 디렉터`;

/** The nouns that make a line a job title. */
export const JOB_WORDS = new WordList(
  [ENGLISH, GERMANIC, ROMANCE, EASTERN_EUROPEAN_AND_TURKISH, SOUTH_EAST_ASIAN, EAST_ASIAN].join(),
);

/** What stands beside those nouns: a rank, a territory or a field of work. */
export const JOB_QUALIFIERS = new WordList(`
senior, sr, junior, jr, vice, deputy, dy, acting, interim, joint, co, general, managing,
founding, staff, adjunct, visiting, emeritus, certified, licensed, registered, chartered,
independent, freelance, global, international, national, regional, area, zonal, district,
territory, country, branch, group, corporate, field, inside, key, account, accounts, emea, apac,
latam, mena, dach, americas, europe, asia, pacific, africa, middle east, north america,
latin america, sales, presales, after sales, marketing, business, development, operations,
operating, commercial, technical, technology, engineering, product, products, project, projects,
program, programs, programme, production, manufacturing, plant, quality, assurance, control,
research, r d, finance, financial, legal, it, hr, human resources, people, talent, acquisition,
procurement, purchasing, sourcing, supply chain, logistics, export, exports, import, customer,
client, success, service, services, support, relations, relationship, affairs, communications,
public, strategy, strategic, planning, partnerships, alliances, channel, innovation, digital,
data, software, hardware, systems, information, security, safety, compliance, regulatory, risk,
creative, art, graphic, design, brand, web, clinical, medical, education, training,
administration, admin, management, maintenance, investment, enterprise, solutions, growth,
vertrieb, verkauf, einkauf, entwicklung, außendienst, technischer, kaufmännischer,
geschäftsführender, ventes, achats, commerciale, adjoint, adjointe, ventas, compras, vendas,
comercial, geral, vendite, acquisti, generale, verkoop, inkoop, sprzedaży, ds, satış, pazarlama,
genel, 副, 总, 總, 高级, 高級, 资深, 資深, 首席, 执行, 執行, 区域, 销售, 銷售, 业务, 業務, 市场,
行銷, 项目, 專案, 产品, 產品, 技术, 技術, 采购, 採購, 财务, 財務, 客户, 外贸, 运营, 営業, 企画,
開発, 総務, 영업, 마케팅`);

/** Qualifiers that need another word after them, so a title that ends in one goes on below. */
export const OPENING_QUALIFIERS = new WordList(`
global, international, national, regional, corporate, strategic, technical, digital, clinical,
regulatory, financial, public, business, product, customer, client, information`);

/** Words that name a part of an organisation. */
export const DEPARTMENT_WORDS = new WordList(`
department, dept, division, div, section, business unit, team, faculty, directorate, office of,
*abteilung, fachbereich, geschäftsbereich, fakultät, lehrstuhl, département, direction, faculté,
departamento, depto, dpto, facultad, gerencia, dipartimento, ufficio, facoltà, afdeling,
avdelning, dział, wydział, katedra, fakulta, oddělení, bölümü, fakültesi, müdürlüğü, departmanı,
jabatan, bahagian, fakultas, fakulti, khoa`);

/** East Asian departments are told by how they end. */
export const DEPARTMENT_ENDINGS = new WordList(`
部, 課, 室, 係, 科, 处, 處, 组, 組, 系, 部門, 部门, 専攻, チーム, 팀, 부, 실, 과, 부문, 파트,
센터, 연구소`);
