import { WordList } from '../wordList';

/** Kinds of street, and post boxes. */
export const STREET_WORDS = new WordList(`
*street, st, *road, rd, *avenue, ave, av, boulevard, blvd, drive, lane, ln, way, court, ct,
place, pl, square, sq, terrace, crescent, close, circle, cir, parkway, pkwy, highway, hwy,
freeway, expressway, turnpike, pike, trail, loop, row, mews, quay, wharf, parade, esplanade,
broadway, bypass, walk, grove, gardens, alley, po box, p box, post box, gpo, pob, box, marg,
salai, gali, chowk, cross, *straße, *str, *weg, *platz, *allee, *gasse, *damm, *ufer, chaussee,
ring, postfach, rue, bd, chemin, impasse, quai, route, cours, bp, cedex, calle, avenida, avda,
paseo, carrera, cra, carretera, ctra, camino, ronda, rambla, s n, calzada, pasaje, jirón,
apartado, rua, alameda, travessa, rodovia, estrada, praça, largo, caixa postal, via, viale,
corso, piazza, piazzale, vicolo, strada, *straat, *laan, *plein, *gracht, *kade, *singel, *dreef,
postbus, *gatan, *vägen, *gata, *veien, *vej, *gade, *katu, ul, ulica, aleja, aleje, plac,
náměstí, třída, utca, út, körút, ул, улица, проспект, cad, cd, caddesi, sok, sk, sokak, bulvarı,
blv, mah, mh, mahallesi, jalan, jl, jln, lorong, persiaran, lebuh, soi, thanon, đường, phố`);

/** Parts of buildings, estates and towns. */
export const PREMISES_WORDS = new WordList(`
suite, ste, unit, *floor, fl, flr, level, room, rm, building, bldg, block, blk, tower, towers,
house, hall, wing, apt, apartment, apartments, apts, flat, plot, lot, shop no, office no,
door no, h no, d no, plaza, mall, arcade, complex, campus, park, estate, industrial area, indl,
ind area, zone, phase, sector, stage, district, dist, distt, county, province, city, town,
village, mail stop, *nagar, colony, layout, enclave, vihar, bhavan, bhawan, bazar, bazaar,
market, mansion, compound, taluk, tehsil, midc, gidc, opp, opposite, near, nr, behind, beside,
next to, junction, pin, gebäude, etage, gewerbegebiet, bâtiment, bât, immeuble, zi, za, zac,
piso, planta, oficina, edificio, edif, local, nave, polígono, colonia, col, urb, cp, sala, andar,
conj, bloco, bairro, jardim, jd, vila, centro, cep, lok, kat, daire, blok, osb, sitesi, gedung,
lantai, lt, kav, ruko, komplek, kawasan, wisma, menara, taman, tingkat, bandar, brgy, barangay,
moo, quận, phường, tầng, lầu, tp, ビル, タワー, 階, 大厦, 大樓, 빌딩, 타워`);

/** What introduces an address. */
export const ADDRESS_LABELS = new WordList(`
address, addr, add, adr, a, office, off, offices, head, main, regd, reg, registered, corporate,
corp, admin, sales, branch, ho, hq, headquarters, factory, works, plant, showroom, store, shop,
clinic, res, resi, residence, postal, mailing, visiting, location, adresse, anschrift, büro,
siège, dirección, dir, oficina, endereço, end, matriz, filial, indirizzo, sede, legale,
operativa, adres, bezoekadres, postadres, besöksadress, merkez, fabrika, şube, alamat, kantor,
địa chỉ, đc, vp, 住所, 所在地, 本社, 本店, 工場, 地址, 公司, 厂址, 廠址, 工厂, 주소, 본사, 공장`);
