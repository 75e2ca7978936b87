import { WordList } from '../wordList';

const eachWord = (text: string) => text.trim().split(/\s+/).join();
const eachCharacter = (text: string) => [...text.replace(/\s/g, '')].join();

const CHINESE = `
王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何林高罗羅郑鄭梁谢謝宋唐许許韩韓邓鄧冯馮曹彭曾肖萧蕭田董潘袁蔡蒋蔣
余于杜叶葉程魏苏蘇吕呂丁任卢盧姚沈钟鍾姜崔谭譚陆陸范汪廖石金韦韋贾賈夏付傅方邹鄒熊白孟秦邱侯江尹薛闫閻段雷龙龍黎史陶
贺賀毛郝顾顧龚龔邵万萬覃武钱錢戴严嚴莫孔向常汤湯康易乔喬赖賴文施洪辛柯庄莊温溫游詹简簡颜顏翁樊兰蘭殷葛倪伍俞章鲁魯岳
聂聶齐齊邢梅涂童耿关關焦柳左祝纪紀包毕畢阮尤欧歐盛凌裴苗曲成甘宁寧舒单單季霍谷牛连連卓蓝藍古符冉骆駱柴房屈解艾华華路
饶饒管蒲喻靳卫衛滕池车車麦麥褚窦娄景党宫费費卜冷席米柏宗瞿桂佟应應臧闵邬边姬仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖岑邝鄺`;

const CHINESE_COMPOUND =
  '欧阳 歐陽 司马 司馬 司徒 上官 诸葛 諸葛 夏侯 皇甫 慕容 令狐 端木 张简 張簡 范姜';

const KOREAN = `
김이박최정강조윤장임한오서신권황안송전홍유류고문양손배백허남심노하곽성차주우구민진나지엄채원천방공현함변염여추도소석선설
마길연위표명기반왕금옥육인맹제모탁국어은편용예경봉`;

const KOREAN_COMPOUND = '남궁 황보 제갈 선우 독고 사공 서문';

/** The Japanese family names that are not two characters long, and the commonest that are. */
const JAPANESE = `
佐々木 長谷川 五十嵐 久保田 大久保 小笠原 佐久間 宇都宮 小野田 小田切 小山田 波多野 日比野 阿久津 海老原 大河内 長谷山
三田村 二階堂 早乙女 大和田 小早川 仲宗根 喜多村 森 原 関 辻 堀 東 南 西 岡 菅 星 島 谷 岸 泉 畑 堤 柳 榊 橘 牧 奥 神
佐藤 鈴木 高橋 渡辺 渡邊 渡部 清水 阿部 服部 久保 菊池 菊地 後藤 千葉 工藤 金子 望月 熊谷 荒木 本多 須藤 浅井 五味`;

export const EAST_ASIAN_SURNAMES = new WordList(
  [
    eachCharacter(CHINESE + KOREAN),
    eachWord(`${CHINESE_COMPOUND} ${KOREAN_COMPOUND} ${JAPANESE}`),
  ].join(),
);

/** Most Japanese family names are two characters, of which the second is one of these. */
export const JAPANESE_SURNAME_ENDINGS = new WordList(
  eachCharacter(`
田藤山川野村井本木原島嶋崎﨑沢澤谷口岡橋林中上下内辺邊部松浦尾森瀬永倉西塚元屋石水池江戸場垣坂津保間宮城
根葉沼浜濱馬岸羽賀地土居波見越渕淵畑端脇枝岩熊出成住`),
);

/** Chinese, Korean and Vietnamese family names, which often come first in Latin letters too. */
export const LEADING_SURNAMES = new WordList(
  eachWord(`
wang li zhang liu chen yang huang zhao wu zhou xu sun ma zhu hu guo he lin gao luo zheng liang xie song
tang deng feng cao peng zeng xiao tian dong pan yuan cai jiang yu du ye cheng su lu ding ren yao shen
zhong cui tan fan liao fang zou xiong qiu hou qin xue gu qian chang hsu hsieh tsai kuo chiu chou chao
chan wong cheung lau leung lam ng ho chow tsang yip kwok lee lim ong goh teo chua koh tay yeo toh low sim
chong chia foo yap khoo ooi kim park choi jung jeong kang cho yoon yun jang han oh seo shin kwon hwang ahn
ryu jeon hong bae baek yoo kwak noh roh pyo byun suh cha koo heo sohn
nguyen tran le pham hoang huynh phan vu vo dang bui do ngo duong truong dinh`),
);
