export type Recording = { name: string; sha256: string };

/** A range of a clip's bytes, with `end` excluded. */
type Part = Recording & { start: number; end: number };

/** One of the publisher's files. If it has parts, the app bundles those in its place. */
export type Clip = Recording & { parts?: readonly Part[] };

/** Each clip's address is this one followed by its name. */
export const PUBLISHER = "https://audio.opendua.org/hisn/v0.0.2/";

export const CLIPS: readonly Clip[] = [
  {
    name: "OD-075.mp3",
    sha256: "19ebf9863699da2794f28f23aaa99b6c4723ad78e149f1bd7461edfc34664f07",
  },
  {
    name: "OD-076.mp3",
    sha256: "9b1f3bac8540292e9ee73725213cb62567f7c22ca22097675080374eb9d96e4e",
    // Al-Ikhlas, al-Falaq and an-Nas are cut in pauses and between MP3 frames, without re-encoding.
    parts: [
      {
        name: "OD-076-1.mp3",
        start: 392,
        end: 207_272,
        sha256: "7e05733f4a404d9ff14468b27179bd3b1bab1f3e891f5090c5540d58777e3377",
      },
      {
        name: "OD-076-2.mp3",
        start: 207_272,
        end: 509_432,
        sha256: "465eeb3f911b1737803ea26ce480e53073c3eddaa528bad8e4e2fc8742d365e8",
      },
      {
        name: "OD-076-3.mp3",
        start: 509_432,
        end: 921_752,
        sha256: "7bbb5fea27db8d95f135e498daf9a4426c677923879b3bd61931486628a6382e",
      },
    ],
  },
  {
    name: "OD-077-1.mp3",
    sha256: "bb5fbcd0cce781c52d225aba7b6a200eaaa1f6fceef75b69e75ac4f80e906e6d",
  },
  {
    name: "OD-077-2.mp3",
    sha256: "20ab2391214d2e73024fd313305d80fd40426556d7384cd96ec4a10da636312c",
  },
  {
    name: "OD-078-1.mp3",
    sha256: "a078a281afb99a48205da157a2329fa1428502a0d9bc88b3746fcc2f454a2f95",
  },
  {
    name: "OD-078-2.mp3",
    sha256: "3f91bdc30cad9cb53e3670b333aab3ded5c87eb05474b7d54aa55ff4323bcebe",
  },
  {
    name: "OD-079.mp3",
    sha256: "f6fc003736bd524e651eab7b510a3a34675d6a1c96c42400e5dc04cc54042338",
  },
  {
    name: "OD-080-1.mp3",
    sha256: "371efbbe72e36c2d1d09448b07031d6f606d3e496f138cbb75c2d4f8246b0fae",
  },
  {
    name: "OD-080-2.mp3",
    sha256: "5344f5c4fcaa9707fa46f0ca8c01b51421e34674012a735c8057ad9f3555e8b7",
  },
  {
    name: "OD-081-1.mp3",
    sha256: "044e3d601b2984d1365bada321b15218898eb9b7e4896ec79ce1a0e024141573",
  },
  {
    name: "OD-081-2.mp3",
    sha256: "db1cab400e2e87763e79940fd3165b3e18182918696eb64223f6eea2f34bcf1a",
  },
  {
    name: "OD-082.mp3",
    sha256: "ec79046d1d53bd0ecb2ebc3026d5da38f80194f171883557ef56d5a51663567f",
  },
  {
    name: "OD-083.mp3",
    sha256: "049ef4e5ef32aa2d0736656aae0c32fe496d8f6c412dd53e9f336ddfffd12842",
  },
  {
    name: "OD-084.mp3",
    sha256: "1f5f1113cb8ea4bcce864cd8232bd4ec395320319d48b77a66a8c8fa6c86d054",
  },
  {
    name: "OD-085.mp3",
    sha256: "3c1f903c7ad52c75dfe1aa0c084a6fe4c84090f343651a88403868d84d9914b9",
  },
  {
    name: "OD-086.mp3",
    sha256: "09cc95c1a30ada18c3383ce1930aeff1993c69fe51afc55a1c8d86c89b286e65",
  },
  {
    name: "OD-087.mp3",
    sha256: "25a44eb0e1824e0ecf8a6e756539cea35661905215eba55a9c991cf11db4efa9",
  },
  {
    name: "OD-088.mp3",
    sha256: "67c6a14f436d19b5da4e0033bcc7ccf1eaa20908a82d6b2b6bd665ed02b5687e",
  },
  {
    name: "OD-089-1.mp3",
    sha256: "398cd51f6bc9b6c9738b1f3e104ba6676200e0bc31e4bea90f329d12f5807083",
  },
  {
    name: "OD-089-2.mp3",
    sha256: "a7410b0b7705643eb2c25db521201f32a69124d5a7a5d62bc152f8d1fee13dee",
  },
  {
    name: "OD-090-1.mp3",
    sha256: "8373a9052cd86eaaa741e9343dc55e2f5197689906e0f6398717e5ba0800b04c",
  },
  {
    name: "OD-090-2.mp3",
    sha256: "8d43cce6a8b3bd915b75ac614c38cf2c5eb04bd72ad90da9f0d37bce41f2ceb4",
  },
  {
    name: "OD-091.mp3",
    sha256: "41dbbf2db698c7189a205fb358458216b2a80a5df1c6615a599df2dcb46ebd2a",
  },
  {
    name: "OD-092.mp3",
    sha256: "9a4cb219468ef60132392b370eafc3b2ea1326648630d20f468b50209edf1f99",
  },
  {
    name: "OD-093.mp3",
    sha256: "6ac4bfb1d8b1ce382ff865c5d6b2c295b064605f6ba78821c25720945f579ac1",
  },
  {
    name: "OD-094.mp3",
    sha256: "daf91827f523a5fd39de671632e56ccd26de682e3519dea49e039a30c39c0d11",
  },
  {
    name: "OD-095.mp3",
    sha256: "caf399ae2ce1f8b207edfa50de9ad907e02f1422e826f109836ff8d5321b749c",
  },
  {
    name: "OD-096.mp3",
    sha256: "e33a17bb7dec1821f76705d9d8a125e60f303fb8d10f69b80550ec3612a2f048",
  },
  {
    name: "OD-097.mp3",
    sha256: "ada8ec3d2a902ca936e6b913c04d3cc7ae6f72b53448045231efcfc4ddb6d511",
  },
  {
    name: "OD-098.mp3",
    sha256: "27a6d4d94fa54c369980e6599c4f1fffdafa1044acdccc9e2989d27d46bc4e7d",
  },
  {
    name: "OD-101.mp3",
    sha256: "714f9574fe22768d9acc2fe8872220f4e68b79edfda6a0e5df0f51c6cf076a19",
  },
];
