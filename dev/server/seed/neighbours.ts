import type { Category, Condition } from "@overfence/contract";

export type SeedListing = [
  title: string,
  category: Category,
  condition: Condition,
  emojiName: string,
  description: string,
];

export interface SeedNeighbour {
  displayName: string;
  lat: number;
  lng: number;
  lookingFor: string;
  listings: SeedListing[];
}

/** Fictional users in north-east London. */
// prettier-ignore
export const NEIGHBOURS = {
  maya: { displayName: "Maya", lat: 51.55, lng: -0.05, lookingFor: "Anything musical, or help in the garden", listings: [
    ["City bike", "sports", "good", "bicycle", "Three gears, 52 cm frame. New brake pads in the spring."],
    ["Cast iron pan", "home", "good", "cooking", "26 cm and well seasoned."],
    ["Spanish conversation", "skills", "n/a", "speech-balloon", "An hour over coffee, at any level."],
    ["Hand-knitted scarf", "handmade", "new", "scarf", "Merino wool, two metres long."],
    ["Chess set", "other", "like_new", "chess-pawn", "Wooden, with all 32 pieces."],
  ] },
  tom: { displayName: "Tom", lat: 51.55, lng: -0.06, lookingFor: "A bike, or camping gear", listings: [
    ["Electric guitar", "music", "good", "guitar", "Comes with a strap and a soft case. One small dent on the back."],
    ["Reading chair", "furniture", "fair", "chair", "Solid beech. The seat could do with a polish."],
    ["Bike tune-up", "skills", "n/a", "wrench", "Gears, brakes and punctures. Weekends suit me best."],
    ["Wireless headphones", "electronics", "like_new", "headphone", "Boxed, with the charging cable."],
    ["Walking boots, size 9", "clothing", "good", "hiking-boot", "Waterproof. Worn for one season."],
  ] },
  priya: { displayName: "Priya", lat: 51.55, lng: -0.06, lookingFor: "Kitchen things or board games", listings: [
    ["Rubber plant in a pot", "home", "good", "potted-plant", "It has outgrown our windowsill."],
    ["Film camera", "electronics", "good", "camera", "35 mm, with a 50 mm lens. The light meter works."],
    ["Two-seat sofa", "furniture", "fair", "couch-and-lamp", "Comfortable, a little faded. You'll need a van."],
    ["Sourdough lesson", "skills", "n/a", "bread", "Go home with a loaf and a jar of starter."],
    ["Stoneware teapot", "handmade", "new", "teapot", "Thrown and glazed at my evening class."],
  ] },
  jonas: { displayName: "Jonas", lat: 51.54, lng: -0.08, lookingFor: "Plants, books or baking", listings: [
    ["Toolbox with hand tools", "tools", "good", "toolbox", "Screwdrivers, pliers, a tape measure and a level."],
    ["Two-person tent", "sports", "like_new", "tent", "Pitched twice. All pegs present."],
    ["Step ladder", "tools", "fair", "ladder", "Five steps, with plenty of paint splashes."],
    ["Shelves put up", "skills", "n/a", "hammer-and-wrench", "I bring the drill and the wall plugs."],
    ["Kitchen radio", "electronics", "good", "radio", "FM and DAB. Runs on mains or batteries."],
  ] },
  amara: { displayName: "Amara", lat: 51.55, lng: -0.06, lookingFor: "Children's things", listings: [
    ["Summer dress, size 12", "clothing", "like_new", "dress", "Cotton, with pockets."],
    ["Violin, three-quarter size", "music", "good", "violin", "With a bow and a case."],
    ["Clothes mending", "skills", "n/a", "sewing-needle", "Hems, zips and patches."],
    ["Beeswax candles", "handmade", "new", "candle", "A set of six, from our own hive."],
    ["Box of novels", "other", "good", "books", "About twenty paperbacks, mostly crime."],
  ] },
  leo: { displayName: "Leo", lat: 51.53, lng: -0.03, lookingFor: "Open to offers", listings: [
    ["Skateboard", "sports", "fair", "skateboard", "Scuffed deck, smooth bearings."],
    ["Games controller", "electronics", "good", "video-game", "Wireless. No stick drift."],
    ["Snare drum", "music", "good", "drum", "14 inch, with sticks."],
    ["Maths tutoring", "skills", "n/a", "abacus", "Up to GCSE, on weekday evenings."],
    ["Designer watch, pay first", "other", "new", "watch", "Send a deposit and I will hold it for you."],
  ] },
  hana: { displayName: "Hana", lat: 51.58, lng: -0.02, lookingFor: "Art supplies or a lamp", listings: [
    ["Watercolour of the marshes", "handmade", "new", "framed-picture", "A4, in an oak frame."],
    ["Keyboard, 61 keys", "music", "good", "musical-keyboard", "With a stand and a power supply."],
    ["Hallway mirror", "home", "like_new", "mirror", "Oval, 70 cm tall."],
    ["Winter coat, medium", "clothing", "good", "coat", "Wool blend. Just dry-cleaned."],
    ["Dog walking", "skills", "n/a", "paw-prints", "Mornings, around the marshes."],
  ] },
  ruth: { displayName: "Ruth", lat: 51.57, lng: -0.11, lookingFor: "Help with my computer", listings: [
    ["Single bed frame", "furniture", "good", "bed", "Pine. Comes apart to fit in a car."],
    ["Hand saw", "tools", "good", "carpentry-saw", "Freshly sharpened."],
    ["Filing cabinet", "furniture", "fair", "file-cabinet", "Two drawers. The key is lost."],
    ["Tennis racket", "sports", "good", "tennis", "Grip size 3, with a cover."],
    ["Picnic basket", "home", "like_new", "basket", "Wicker, with plates for four."],
  ] },
} satisfies Record<string, SeedNeighbour>;
