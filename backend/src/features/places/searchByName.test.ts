import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { isFirstResultCorrect, readPlaceSamples } from "../../../../bench/places/accuracy";
import { openGazetteer } from "./gazetteer";

const HACKNEY = { lat: 51.55, lng: -0.05 };
const gazetteer = openGazetteer();
afterAll(() => gazetteer.close());

function listLabels(query, origin = undefined) {
  return gazetteer.searchByName(query, origin).map(({ label }) => label);
}

describe("names", () => {
  test.each([
    ["case and spaces", "  hACKNEY ", "Hackney, London"],
    ["a prefix", "albuq", "Albuquerque, NM"],
    ["a prefix of the second word", "san fran", "San Francisco, CA"],
    ["omitted accents", "lodz", "Łódź, Poland"],
    ["decomposed accents", "Sa\u0303o Paulo", "São Paulo, Brazil"],
    ["omitted hyphens", "stoke on trent", "Stoke-on-Trent, UK"],
    ["a typographic apostrophe", "o’fallon", "O'Fallon, MO"],
    ["an omitted apostrophe", "ofallon", "O'Fallon, MO"],
    ["Saint for St.", "saint louis", "St. Louis, MO"],
    ["St for Saint", "st paul", "Saint Paul, MN"],
    ["Mt", "mt gambier", "Mount Gambier, SA"],
    ["Ft", "Ft. Worth", "Fort Worth, TX"],
    ["a compass point", "n las vegas", "North Las Vegas, NV"],
    ["a shortened name", "frankfurt", "Frankfurt am Main, Germany"],
    ["a local name", "München", "Munich, Germany"],
    ["Cyrillic", "москва", "Moscow, Russia"],
    ["Japanese with a division suffix", "東京都", "Tokyo, Japan"],
    ["an initialism", "N.Y.C.", "New York City, NY"],
    ["a nickname", "KL", "Kuala Lumpur, Malaysia"],
    ["a part of town", "downtown seattle", "Seattle, WA"],
    ["a name beside a postcode", "10997 Berlin", "Berlin, Germany"],
  ])("accepts %s", (_description, query, expectedLabel) => {
    expect(listLabels(query)[0]).toBe(expectedLabel);
  });

  test.each(["E8 1AA", "SW1A", "10001", "1012 AB", "CH-8001", "K1A 0B1"])(
    "returns nothing for the postcode %s",
    (query) => {
      expect(listLabels(query)).toEqual([]);
    },
  );

  test.each(["", " , ", "%", "_", "🎸", "qqqzzz"])("returns nothing for %j", (query) => {
    expect(listLabels(query)).toEqual([]);
  });
});

describe("qualifiers", () => {
  test.each([
    ["a state's abbreviation", "Springfield, IL", "Springfield, IL"],
    ["a state's name", "portland maine", "Portland, ME"],
    ["a state's prefix", "paris te", "Paris, TX"],
    ["a state before a country with the same code", "richmond ca", "Richmond, CA"],
    ["a Canadian province", "london on", "London, ON"],
    ["an Australian state", "richmond vic", "Richmond, VIC"],
    ["a county", "Ennis, Co. Clare", "Ennis, Clare"],
    ["a country's name", "valencia spain", "Valencia, Spain"],
    ["a country's code", "valencia es", "Valencia, Spain"],
    ["a country's local name", "Valencia, España", "Valencia, Spain"],
    ["a country's alias", "birmingham usa", "Birmingham, AL"],
    ["a nearby city", "Venice, Los Angeles", "Venice, CA"],
    ["a city after part of a name", "Clapham, London", "Clapham Junction, London"],
    ["several qualifiers", "Athens, Georgia, United States", "Athens, GA"],
  ])("accepts %s", (_description, query, expectedLabel) => {
    expect(listLabels(query)[0]).toBe(expectedLabel);
  });

  test.each(["Hackney, Narnia", "Hackney France", "Hackney, Paris"])(
    "falls back to the bare name for %j",
    (query) => {
      expect(listLabels(query)[0]).toBe("Hackney, London");
    },
  );

  test("omits namesakes that the qualifier excludes", () => {
    expect(listLabels("Springfield, IL")).toEqual(["Springfield, IL"]);
  });

  test("returns the city of an unknown neighbourhood", () => {
    expect(listLabels("Qqqzzz, London")).toEqual(["London, UK"]);
  });
});

describe("ranking", () => {
  test("prefers the more populous namesake", () => {
    expect(listLabels("Portland").slice(0, 2)).toEqual(["Portland, OR", "Portland, ME"]);
  });

  test("prefers an exact name to a prefix of a more populous one", () => {
    expect(listLabels("Chester")[0]).toBe("Chester, UK");
  });

  test("prefers a primary name to a more populous place's alternate name", () => {
    expect(listLabels("Frisco")[0]).toBe("Frisco, TX");
  });

  test("prefers the namesake near the origin", () => {
    expect(listLabels("Richmond", HACKNEY)[0]).toBe("Richmond, London");
  });

  test("includes small places near the origin for a one-letter prefix", () => {
    expect(listLabels("h", HACKNEY)).toContain("Hackney, London");
  });
});

describe("labels", () => {
  test.each([
    ["Kreuzberg", "Kreuzberg, Berlin"],
    ["Singapore", "Singapore"],
    ["Frankfurt Oder", "Frankfurt (Oder), Germany"],
    ["Newport, Isle of Wight", "Newport, Isle of Wight"],
  ])("labels %j as %j", (query, expectedLabel) => {
    expect(listLabels(query)[0]).toBe(expectedLabel);
  });
});

test("returns at most eight distinct labels for any query", () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom("san", "london", "new", "york", "north", "ca", "s", "constructor"),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const labels = listLabels(words.join(" "), HACKNEY);

      expect(labels).toEqual([...new Set(labels)].slice(0, 8));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(["places", "places-tuning", "places-holdout"])(
  "finds the right place first for at least 90%% of %s.csv",
  (fileName) => {
    const samples = readPlaceSamples(`test/fixtures/${fileName}.csv`);

    const correctSamples = samples.filter((sample) => isFirstResultCorrect(gazetteer, sample));

    expect(correctSamples.length / samples.length).toBeGreaterThanOrEqual(0.9);
  },
);
