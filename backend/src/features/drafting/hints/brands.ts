import type { Category } from "@overfence/contract";
import { splitList } from "../text/grammar";

/** Brands whose products nearly all belong to one category. */
export const BRANDS_BY_CATEGORY: Partial<Record<Category, string[]>> = {
  furniture: splitList(`
    DFS, Ercol, G Plan, Herman Miller, Steelcase, La-Z-Boy, Ashley, Oak Furnitureland, Silentnight,
    Tempur, Casper, Secretlab, Stokke, Vitra`),
  electronics: splitList(`
    Apple, Sony, Dell, HP, Lenovo, Asus, Acer, MSI, Microsoft, Google, Huawei, Xiaomi, OnePlus,
    Motorola, Nokia, Nintendo, Sega, Canon, Nikon, Fujifilm, Olympus, Pentax, Leica, Kodak, Minolta,
    DJI, Bose, JBL, Sonos, Sennheiser, Beats, Denon, Technics, Logitech, Razer, Corsair, Anker,
    Epson, Netgear, TP-Link, Garmin, Toshiba, TCL, Vizio, BenQ, Seagate, SanDisk, Wacom`),
  sports: splitList(`
    Trek, Specialized, Cannondale, Raleigh, Schwinn, Bianchi, Carrera, Boardman, Pashley, Ridgeback,
    Islabikes, Huffy, Shimano, Wilson, Babolat, Yonex, Slazenger, Callaway, TaylorMade, Titleist,
    Burton, Rossignol, Coleman, Vango, Quechua, Everlast, Bowflex, NordicTrack, Concept2, Spalding`),
  music: splitList(`
    Fender, Squier, Gibson, Epiphone, Ibanez, Gretsch, Takamine, Yamaha, Roland, Korg, Moog, Kawai,
    Steinway, Ludwig, Zildjian, Shure, Behringer, Hohner, Stentor, Kala, Akai, Focusrite`),
  clothing: splitList(`
    Converse, Vans, New Balance, Asics, Skechers, Dr Martens, Doc Martens, Clarks, Timberland,
    Birkenstock, Ugg, Levi's, Zara, H&M, Uniqlo, ASOS, Primark, Old Navy, Patagonia, North Face,
    Columbia, Barbour, Carhartt, Superdry, Lululemon, Ralph Lauren, Tommy Hilfiger, Calvin Klein,
    Michael Kors, Ted Baker, Gucci, Ray-Ban, Oakley, Seiko, Pandora, Samsonite, Osprey`),
  home: splitList(`
    Dyson, Miele, Vax, Bissell, KitchenAid, Kenwood, Cuisinart, Breville, De'Longhi, Russell Hobbs,
    Morphy Richards, Tefal, Dualit, Smeg, Ninja, Vitamix, Magimix, Le Creuset, Pyrex, Denby,
    Wedgwood, Whirlpool, Hotpoint, Beko, Indesit, Zanussi, Frigidaire, Maytag, Weber`),
  tools: splitList(`
    Makita, DeWalt, Ryobi, Milwaukee, Craftsman, Einhell, Festool, Hilti, Draper, Stihl, Husqvarna,
    Flymo, Qualcast, Worx, Fiskars, Singer, Janome`),
  other: splitList(`
    Fisher-Price, Little Tikes, VTech, Hasbro, Mattel, Ravensburger, Brio, Jellycat, Bugaboo, Graco,
    Maxi-Cosi, Britax, Chicco, Joie, Silver Cross, UPPAbaby, BabyBjörn, GHD, BaByliss, Oral-B`),
};

export const GENERAL_BRANDS = splitList(`
  IKEA, Habitat, John Lewis, M&S, Argos, Dunelm, West Elm, Pottery Barn, Wayfair, Muji, Amazon,
  Samsung, LG, Panasonic, Philips, Hisense, Hitachi, Bosch, Siemens, Braun, Black & Decker, Kärcher,
  Stanley, Casio, Marshall, Pioneer, Honda, Nike, Adidas, Puma, Reebok, Under Armour, Salomon,
  Decathlon, Thule, Disney, Giant, Marks & Spencer`);
