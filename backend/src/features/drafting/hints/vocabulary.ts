import { splitList } from "../text/grammar";
import { BRANDS_BY_CATEGORY, GENERAL_BRANDS } from "./brands";

const BASE_COLOURS = splitList(`
  black, white, grey, gray, silver, gold, red, orange, yellow, green, blue, navy, navy blue, teal,
  turquoise, purple, lilac, pink, brown, beige, cream, tan, khaki, burgundy, maroon, mustard,
  charcoal, ivory, olive, mint green, rose gold, black and white, multicoloured, multicolored`);

/** The words of a hint that are not catalog names, by their role in it. Each has one class. */
export const WORDS_BY_CLASS = {
  /** Precedes a name and is not part of it. */
  introduction: splitList(`
    I have, I've got, I'm, I am, we have, this is, these are, it's, it is, they're, they are, here is,
    here's, selling, swapping, trading, offering, giving away, getting rid of, for sale, for swap,
    for trade, to swap, up for swap, looking to swap, I want to swap, I offer, I can offer, I give,
    I can give, I do, I can do, I provide, actually, just, the, this, these, my, our, son's, daughter's,
    husband's, wife's, mum's, mom's, dad's, got, anyone want, does anyone want`),
  article: splitList("a, an"),
  copula: splitList("is, are, was, were"),
  verb: splitList(`
    has, have, had, needs, need, works, work fine, work well, runs, rides, plays, sounds, looks,
    feels, smells, folds, charges, turns, makes, takes, keeps, goes, gets, shows, uses, measures,
    sleeps, does, do, can, could, will, would, should, must, may, might, bought, purchased,
    made, kept, stored, replaced, serviced, tested, want, wants, wanted, looking, seeking, swap,
    trade, prefer, bring, collect, pick up, deliver, please, I, I'd, I'll, I've, we, you, your, it,
    they, own, happy to, teach, fix`),
  negation: splitList(`
    not, no, isn't, aren't, doesn't, don't, won't, can't, hasn't, haven't, didn't, nothing`),
  /** Introduces other things than the listed one. */
  inclusion: splitList("comes, come, includes, include, including, incl, fits, holds"),
  /** Follows other things than the listed one. */
  availability: splitList(`
    included, not included, provided, missing, lost, sold separately, too, as well, thrown in`),
  preposition: splitList(`
    with, without, for, in, on, at, from, by, of, to, like, as, near, around, over, under, after,
    before, since, until, during, every, via, inside, into, onto, about, plus, than, that, which`),
  conjunction: splitList("but, or, so, though, although, because, if, when, except"),
  /** Turns the preceding noun into an adjective: "dishwasher safe". */
  suffix: splitList(`
    safe, proof, free, friendly, ready, powered, operated, shaped, style, sized, themed, pattern,
    effect, compatible, mounted, washable, resistant, life, health, compartment, height, quality`),
  /** Selects some of several things: "one chair is wobbly". */
  quantifier: splitList("one, some, both, each, few, several, couple of, other, spare, extra"),
  /** Belongs to a name although it contains a preposition or a catalog word. */
  modifier: splitList(`
    pair of, pairs of, set of, box of, boxes of, bag of, bags of, bundle of, collection of, lot of,
    lots of, pack of, stack of, jar of, jars of, roll of, bunch of, selection of, built-in, plug-in,
    all-in-one, 2 in 1, 3 in 1, over-ear, on-ear, in-ear, slip-on, clip-on, ride-on, under-counter`),
  state: splitList(`
    new, brand new, like new, as new, new in box, new with tags, nearly, almost, barely, hardly,
    rarely, lightly, gently, never, only, still, used, unused, unworn, unopened, sealed, boxed,
    unlocked, working, fully, very, really, quite, bit, slightly, good, great, excellent, perfect,
    ideal, suitable, mint, fair, fine, ok, okay, clean, condition, top condition, top quality,
    lovely, nice, beautiful, comfy, comfortable, sturdy, original, matching, complete, second-hand,
    bargain, gift, present, classic, beauty, collection only, pickup, delivery, available, cheap,
    real, workhorse, steal, gem, heirloom, project, full, whole, dirty, dusty, heavy, noisy,
    moving, moving house, downsizing, upgrading, amazing, stunning, hello, hi, thanks`),
  majorFlaw: splitList(`
    broken, cracked, crack, cracks, damaged, damage, faulty, fault, faults, torn, tear, tears,
    ripped, rip, rips, stained, stain, stains, rusty, rusted, rust, chipped, chip, chips, dented,
    dent, dents, hole, holes, leaks, leaking, leaky, wobbly, wobbles, bent, warped, smashed,
    shattered, snapped, stuck, sticky, jammed, frayed, peeling, mouldy, moldy, puncture,
    punctured, burnt, flickers, tatty, loose, sticks, squeaks, creaks, rattles, skips`),
  minorFlaw: splitList(`
    scratched, scratch, scratches, scuffed, scuff, scuffs, marked, mark, marks, wear and tear, wear,
    worn, faded, fading, bobbling, pilling, blemish, blemishes, creased, discoloured, discolored`),
  size: splitList(`
    small, medium, large, extra large, big, little, tall, long, short, compact, single, double,
    twin, queen, king, queen size, king size, super king, full size, half size`),
  style: splitList(`
    vintage, antique, retro, mid-century, modern, rustic, old, round, square, oval, striped, floral,
    leopard print, animal print,
    folding, foldable, portable, adjustable, extendable, cordless, wireless, electric, waterproof,
    lightweight, outdoor, indoor`),
  craft: splitList(`
    handmade, homemade, handcrafted, hand-knitted, hand-knit, hand-painted, hand-carved,
    hand-thrown, hand-sewn, handwoven, crocheted`),
  colour: BASE_COLOURS.flatMap((colour) => [colour, `light ${colour}`, `dark ${colour}`]),
  brand: [...Object.values(BRANDS_BY_CATEGORY).flat(), ...GENERAL_BRANDS],
  audience: splitList("men's, women's, ladies', kids', children's, boys', girls', unisex, adult"),
  material: splitList(`
    wooden, wood, solid wood, oak, solid oak, pine, solid pine, walnut, teak, mahogany, beech,
    bamboo, wicker, rattan, metal, steel, stainless steel, aluminium, aluminum, brass, copper,
    cast iron, wrought iron, carbon, glass, marble, ceramic, porcelain, plastic, leather,
    real leather, faux leather, suede, velvet, cotton, wool, cashmere, silk, linen, denim,
    sterling silver, fabric, canvas`),
  /** Names a service once a topic precedes it. */
  teaching: splitList("lessons, classes, tuition, tutoring, coaching, sessions, workshops"),
  service: splitList(`
    repairs, repair, servicing, maintenance, tuning, tune-ups, setup, setups, restringing,
    restoration, assembly, installation, fitting, cleaning, washing, walking, walks, sitting,
    grooming, training, care, design, making, writing, readings, advice, help, services`),
  /** The terms on which a skill is offered. */
  arrangement: splitList(`
    beginner, beginners, intermediate, advanced, basic, private, group, one-to-one, online, weekly,
    daily, minute, minutes, hour, hours, years, weekend, weekends, weekdays, mornings, afternoons,
    evening, evenings, Mondays, Tuesdays, Wednesdays, Thursdays, Fridays, Saturdays, Sundays,
    Saturday, Sunday, flexible, patient, reliable, experience, experienced, qualified, professional,
    all levels, all ages, adults, teens, anyone, anything, everything, most things`),
};

export type WordClass = keyof typeof WORDS_BY_CLASS;

/** Parts and accessories, which a hint mentions more often to describe an item than to name it. */
export const PART_NOUNS = splitList(`
  accessory, adapter, arm, attachment, bag, band, base, basket, battery, bell, belt, blade, bow,
  bowl, box, brake, bulb, button, cable, camera, case, chain, charger, controller, cord, cover,
  cushion, door, drawer, drum, fan, filter, frame, freezer, gear, handle, hard drive, headboard,
  heel, holder, hose, jug, key, keyboard, lampshade, lead, leg, lens, lid, light, lock, manual,
  mattress, mic, mirror, motor, mount, pad, part, pedal, pick, plug, pocket, pot, pump, rack, RAM,
  remote, saddle, screen, seat, shade, shelf, sleeve, sole, speaker, SSD, stand, stool, strap,
  string, switch, tire, tray, tyre, wheel, zip, zipper`);

/** Catalog words with another common meaning: "glass top", "suits beginners", "seats four". */
export const AMBIGUOUS_NOUNS = splitList(`
  top, light, seat, suit, print, picture, frame, chest, fabric, canvas, cycle, ring, slide, swing,
  paint, bass, vinyl, runner, throw, tie, game, cutting, portrait, bath, shower, shed, flats, cords,
  fork, car, van, bust, polo, figures, tree, mobile, clutch, rope, thread`);

/** Nouns that make a name of any word before them: "fondue set", "candyfloss machine". */
export const GENERIC_NOUNS = splitList(`
  set, kit, machine, maker, unit, station, system, equipment, dispenser, cleaner, player, board`);
