import { describe, expect, it } from "vitest";
import { createBufferCache } from "../src/services/bufferCache";

describe("createBufferCache", () => {
  it("evicts the oldest entry above maxByteCount", () => {
    const cache = createBufferCache(8);
    const keys = ["first", "second", "third"];

    for (const key of keys) cache.set(key, Buffer.alloc(4));

    expect(keys.filter((key) => cache.get(key))).toEqual(["second", "third"]);
  });

  it("counts a replaced entry once", () => {
    const cache = createBufferCache(8);

    for (const key of ["first", "second", "second"]) cache.set(key, Buffer.alloc(4));

    expect(cache.get("first")).toHaveLength(4);
  });

  it("does not retain an entry larger than maxByteCount", () => {
    const cache = createBufferCache(8);

    cache.set("first", Buffer.alloc(9));

    expect(cache.get("first")).toBeUndefined();
  });
});
