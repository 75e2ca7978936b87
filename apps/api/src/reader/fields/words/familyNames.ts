import { WordList } from '../wordList';

const ENDINGS = `
*sson, *nson, *rson, *lson, *tson, *dson, *kson, *mson, *nsen, *rsen, *lsen, *ssen, *mann, *berg,
*berger, *stein, *meier, *meyer, *bauer, *ström, *qvist, *gren, *inen, *onen, *anen, *wski,
*wska, *nski, *nska, *cki, *wicz, *czyk, *czak, *ová, *vić, *enko, *chuk, *nov, *rov, *kov, *lov,
*yev, *escu, *eanu, *oğlu, *poulos, *akis, *idis, *ndez, *guez, *quez, *elli, *etti, *otti,
*ucci, *ault, *erjee, *ekar, *rkar, *lkar, *wala, *swamy, *samy, *murthy, *nathan, *krishnan,
*rajan, *raman, *kumar, *uddin, *ullah, *zadeh, *moto, *yama, *mura, *kawa, *gawa, *shima, *zaki,
*guchi, *zawa, *hara, *hashi, *wati, *anto`;

const ENGLISH = `
smith, williams, brown, jones, miller, davis, davies, thomas, taylor, moore, martin, thompson,
white, harris, clark, clarke, lewis, walker, young, allen, king, wright, scott, hill, green,
greene, adams, baker, hall, campbell, mitchell, carter, roberts, phillips, evans, turner, parker,
edwards, collins, stewart, morris, murphy, cook, rogers, morgan, cooper, bailey, reed, reid,
kelly, howard, cox, ward, brooks, wood, woods, james, bennett, gray, hughes, price, myers, long,
ross, foster, powell, jenkins, perry, russell, sullivan, bell, coleman, butler, barnes, fisher,
graham, wallace, west, cole, hayes, gibson, ellis, stevens, murray, ford, marshall, owens,
harrison, kennedy, wells, webb, tucker, freeman, burns, simpson, crawford, porter, mason, shaw,
gordon, hunter, hunt, dixon, palmer, black, holmes, stone, boyd, mills, warren, fox, rose, rice,
ryan, weaver, gardner, payne, dunn, pierce, grant, hart, knight, lane, carpenter, armstrong,
berry, lynch, bishop, little, dean, fuller, fields, banks, day, park, parks, page, powers, sharp,
bush, frost, singer, barker, chambers, brewer, walsh, doyle, byrne, o'brien, o'connor, o'neill,
mcdonald, cohen, levy`;

const EUROPEAN = `
müller, mueller, schmidt, schmid, schmitt, schmitz, schneider, fischer, weber, wagner, becker,
schulz, schäfer, koch, richter, klein, wolf, schröder, schwarz, braun, krüger, lange, krause,
huber, kaiser, fuchs, mayer, maier, keller, weiss, gruber, jong, vries, dijk, bakker, visser,
smit, boer, mulder, groot, peeters, bernard, dubois, durand, leroy, moreau, petit, lefebvre,
roux, fournier, girard, dupont, lambert, rousseau, blanc, gagnon, rossi, russo, ferrari,
esposito, bianchi, romano, colombo, ricci, marino, greco, gallo, conti, mancini, rizzo, lombardi,
garcía, gonzález, lópez, martínez, sánchez, pérez, gómez, jiménez, ruiz, díaz, moreno, álvarez,
romero, gutiérrez, navarro, torres, ramos, ramírez, serrano, molina, morales, suárez, ortega,
delgado, castro, ortiz, medina, castillo, cruz, reyes, rivera, vargas, mendoza, aguilar, rojas,
chávez, silva, santos, oliveira, souza, sousa, rodrigues, ferreira, alves, pereira, lima, gomes,
costa, ribeiro, martins, carvalho, almeida, lopes, soares, fernandes, vieira, barbosa, rocha,
dias, moreira, nunes, mendes, cardoso, teixeira, pinto, novák, svoboda, nagy, kovács, tóth,
szabó, horváth, popa`;

const ASIAN_AND_AFRICAN = `
singh, kaur, sharma, patel, shah, gupta, jain, agarwal, agrawal, aggarwal, mehta, verma, yadav,
reddy, rao, naidu, raju, babu, prasad, nair, menon, pillai, iyer, shetty, gowda, hegde, bhat,
bhatt, joshi, desai, patil, kulkarni, deshpande, deshmukh, jadhav, pawar, shinde, naik, mishra,
pandey, tiwari, dubey, shukla, tripathi, trivedi, srivastava, saxena, sinha, chauhan, thakur,
chaudhary, choudhary, chowdhury, kapoor, khanna, malhotra, arora, bhatia, chopra, bansal, goyal,
goel, garg, mittal, soni, parekh, parmar, panchal, das, dutta, ghosh, bose, roy, sen, saha, khan,
ahmed, ahmad, ali, hussain, hossain, hassan, hasan, rahman, islam, alam, malik, sheikh, shaikh,
ansari, siddiqui, iqbal, ibrahim, ismail, abdullah, mohamed, mohammed, saleh, haddad, khalil,
mansour, perera, fernando, shrestha, yılmaz, kaya, demir, şahin, çelik, yıldız, yıldırım, öztürk,
aydın, özdemir, arslan, doğan, sato, suzuki, tanaka, watanabe, ito, kobayashi, kato, yoshida,
yamada, sasaki, inoue, hayashi, shimizu, saito, mori, abe, ikeda, maeda, fujita, okada, goto,
santoso, wijaya, setiawan, saputra, hidayat, nugroho, mensah, mwangi, ndlovu, nkosi, dlamini,
naidoo`;

/** The world's commonest family names in Latin letters, and endings that mark many more. */
export const FAMILY_NAMES = new WordList([ENDINGS, ENGLISH, EUROPEAN, ASIAN_AND_AFRICAN].join());

/** What the packaged list of given names lacks: shortened forms, and most of India and Japan. */
export const MORE_GIVEN_NAMES = new WordList(`
mohd, muhd, moh, muh, moch, abd, fco, chas, geo, robt, thos, *esh, *ndra, *nder, *deep, *preet,
*jeet, *jit, *bhai, *kant, *kanth, *nath, *shankar, *prakash, *nivas, *dhar, *anshu, *hiro, *yuki,
*hiko, *suke, *ichi, *taro, *nori, *yoshi, *toshi, *aki, *fumi, *iko`);
