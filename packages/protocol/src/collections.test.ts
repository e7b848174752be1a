import { expect, test } from "vitest";
import { createDictionarySchema, createListSchema } from "./collections";
import * as z from "./zod";

const wordSchema = z.string().trim().min(1, "Empty");
const listSchema = createListSchema(wordSchema, 3);
const dictionarySchema = createDictionarySchema({
  keySchema: wordSchema,
  valueSchema: wordSchema,
  maxCount: 2,
  invalidKeyMessage: "Bad key",
  tooManyMessage: "Too many",
});

function listIssues(schema, input) {
  return schema.safeParse(input).error.issues.map(({ path, message }) => [...path, message]);
}

test("a valid list is parsed whole", () => {
  expect(listSchema.parse([" a", "b", "c "])).toEqual(["a", "b", "c"]);
});

test("a list reports only its first invalid item", () => {
  expect(listIssues(listSchema, ["a", "", "", "", ""])).toEqual([[1, "Empty"]]);
});

test("a list that is too long is refused", () => {
  expect(listIssues(listSchema, [..."abcde"])).toEqual([["Use 3 items or fewer"]]);
});

test("a dictionary reports only its first invalid entry", () => {
  expect(listIssues(dictionarySchema, { a: "", b: "", c: "" })).toEqual([["a", "Empty"]]);
});

test("a dictionary that is too large is refused, whatever its keys", () => {
  const input = JSON.parse('{"__proto__": "x", "a": "x", "b": "x", "c": "x"}');

  expect(listIssues(dictionarySchema, input)).toEqual([["Too many"]]);
});
