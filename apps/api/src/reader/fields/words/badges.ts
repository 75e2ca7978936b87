import { WordList } from '../wordList';

/** What a badge's band or ribbon says its wearer is at the event. */
export const BADGE_ROLES = new WordList(`
attendee, visitor, trade visitor, exhibitor, delegate, participant, speaker, keynote, presenter,
panelist, panellist, moderator, sponsor, press, media, staff, crew, volunteer, organiser,
organizer, guest, vip, buyer, hosted buyer, vendor, retailer, startup, member, new member,
first timer, first time attendee, committee, all access, full access, full conference, expo only,
day pass, pass, badge, tageskarte, besucher, fachbesucher, aussteller, teilnehmer, teilnehmerin,
presse, gast, visiteur, exposant, intervenant, congressiste, invité, visitante, expositor,
expositora, asistente, participante, ponente, prensa, invitado, congresista, congressista,
palestrante, imprensa, convidado, visitatore, espositore, partecipante, relatore, operatore,
stampa, ospite, bezoeker, deelnemer, spreker, standhouder, besökare, utställare, deltagare,
udstiller, utstiller, deltager, odwiedzający, zwiedzający, wystawca, uczestnik, prelegent, gość,
návštěvník, vystavovatel, ziyaretçi, katılımcı, konuşmacı, basın, pengunjung, peserta, 来場者,
出展者, 出展社, 参加者, 講演者, 主催者, 招待, 观众, 专业观众, 觀眾, 参展商, 參展商, 展商, 采购商,
买家, 嘉宾, 貴賓, 媒体, 참관객, 관람객, 참가자, 참가업체, 바이어, 연사`);

export const EVENT_WORDS = new WordList(`
*expo, exposition, exhibition, show, tradeshow, fair, summit, conference, conf, congress,
convention, forum, symposium, meeting, meetup, festival, week, days, conclave, hackathon,
trade centre, trade center, fairgrounds, *messe, *kongress, *konferenz, *tagung, *tage, salon,
congrès, foire, journées, rencontres, assises, feria, congreso, cumbre, jornadas, encuentro, foro,
feira, congresso, encontro, fiera, salone, convegno, *beurs, congres, *dagen, *mässan, *dagarna,
targi, konferencja, kongres, veletrh, fuarı, fuar, kongresi, zirvesi, pameran, 展, 展示会, 博览会,
博覽會, 交易会, 大会, 峰会, 论坛, フェア, 박람회, 전시회, 엑스포, 컨퍼런스`);

/** What introduces a company that is not the wearer's. */
export const SPONSOR_LABELS = new WordList(`
sponsored by, sponsor, sponsors, supported by, presented by, powered by, hosted by, organised by,
organized by, brought to you by, courtesy of, in partnership with, in association with,
official partner, event partner, media partner, lanyard partner, gesponsert, unterstützt,
unterstützung, präsentiert von, *sponsor, partenaire, sponsorisé, avec le soutien, patrocinado,
patrocinador, patrocina, patrocínio, apoio, realização, sponsorizzato, con il patrocinio,
gesponsord, mogelijk gemaakt, sponsoru, sponsorluğunda, 協賛, 主催, 後援, 赞助, 贊助, 主办, 후원,
협찬, 주최`);

export const VENUE_WORDS = new WordList(`
booth, stand, stall, hall, halle, pavilion, pavillon, pabellón, pavilhão, padiglione, pad,
stoisko, table, wifi, ブース, 小間, 展位, 부스`);
