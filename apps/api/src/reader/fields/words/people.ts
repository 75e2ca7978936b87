import { WordList } from '../wordList';

/** Forms of address and degrees that are printed before a name. */
export const HONORIFICS = new WordList(`
mr, mrs, ms, miss, mx, dr, prof, professor, assoc prof, asst prof, sir, dame, rev, revd, fr, hon,
capt, col, lt, maj, cdr, brig, sgt, engr, eng, er, ar, adv, atty, ca, cs, cma, shri, smt, herr,
frau, dipl, ing, dipl inf, dipl inform, dipl kfm, dipl kffr, dipl phys, dipl chem, dipl math,
dipl psych, dipl wirt, dipl wirtsch, dipl betriebswirt, fh, univ, med, dent, vet, rer nat,
rer pol, dr phil, jur, iur, techn, habil, ppa, i v, i a, mag, mmag, ddr, mme, mlle, maître,
docteur, pr, sr, sra, srta, dra, lic, licda, lcdo, lcda, arq, mtro, mtra, profa, enga, dott,
dottssa, ssa, avv, arch, geom, rag, sig, sigra, ir, drs, dhr, mevr, mgr, inż, hab, lek, adw, bc,
doc, mudr, judr, phdr, rndr, mvdr, av, uzm, op dr, yrd, öğr, dt, müh, dato, datuk, datin, tan sri,
haji, hj, hjh, encik, puan, ths, pgs, dña, alhaji, alhaja, chief, otunba, barr, ts dr, mdm,
mevrouw, khun, deaconess, prof madya, eng civil, the hon, m en c`);

/** Degrees, licences and generations that are printed after a name. */
export const DEGREES = new WordList(`
jr, sr, ii, iii, iv, esq, retd, hons, phd, dphil, edd, psyd, pharmd, dsc, csc, drsc, md, dds, dmd,
dvm, dpt, dpm, od, mbbs, mbchb, bds, mds, bams, bhms, dnb, dgo, dch, mch, fcps, frcs, frcp, mrcp,
mrcs, mrcgp, facs, facp, facc, faap, facog, rn, bsn, msn, aprn, fnp, np, lcsw, lmft, lpc, lmt,
msw, mph, mba, emba, bba, pgdm, msc, bsc, ms, bs, ba, ma, mfa, bfa, mphil, meng, beng, btech,
mtech, be, me, bcom, mcom, bca, mca, barch, bpharm, mpharm, llb, llm, jd, cpa, cfa, cfp, clu,
chfc, cma, cia, aca, fca, acca, fcca, acma, fcs, acs, frm, caia, pe, peng, ceng, cpeng, mice,
miet, mimeche, mieaust, mrics, frics, riba, aia, leed, leed ap, pmp, cissp, cisa, ccna, ccie,
mcse, csm, sphr, shrm, cipd, mcips, cscp, gri, crs, abr, ccim, sres, obe, mbe, cbe, qc, kc,
pr eng, se, sh, mm, mh, skom, mkom, spd, mpd, ssi, msi, ssos, mkes, mkn, 博士, 修士, 硕士, 碩士,
工学, 理学, 医学, 박사, 석사, 공학, 이학, 의학, 경영학`);

/** Small words that begin a family name. */
export const NAME_PARTICLES = new WordList(`
van, von, vom, zu, zur, der, den, ter, ten, t, de, del, della, dell, degli, dei, di, da, dal,
dalla, das, do, dos, du, des, la, le, lo, las, los, af, av, st, saint, mac, mc, al, el, bin,
binti, bte, bint, ibn, ben, abu, abd, y, e, i`);

/** Labels that introduce the person. */
export const NAME_LABELS = new WordList(`
name, full name, call, ask for, contact, contact person, attn, hello my name is, my name is, nom,
nombre, nome, naam, ansprechpartner, contato, falar com, contacto, 姓名, 氏名, 联系人, 聯絡人,
성명, 이름`);
