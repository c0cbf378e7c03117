import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkEqualities } from '../../scripts/course/answers/index.js';

const lines = (text) => text.trim().split('\n');

const SOUND = lines(String.raw`
BC^2 = 3^2 + 4^2 = 25
7 \div 4 = \dfrac{7}{4} = 1{,}75
12\,500 + 1 000 = 13 500
123 456,789 - 123 456,78 = 0,009
= 2 \times 3 = 6
\sqrt{2} \ne 1,414 213 562
\pi \approx 3,14
3,14 \approx \pi
1 234 \approx 1 200
19,8 \times 5,1 \approx 20 \times 5 = 100
\frac{1}{3} \approx 33,3\,\%
2^{30} \approx 1,07 \times 10^{9}
\frac{5}{20} \times 100 = 25 \%
1 \text{ m} = 100 \text{ cm}
1 \text{ L} = 1 000 \text{ cm}^3
2 \text{ h } 15 \text{ min} = 135 \text{ min} = 2,25 \text{ h}
3 \text{ dizaines} = 30
\frac{1}{2} \text{ de } 10 = 5
17 \div 5 = 3 \text{ reste } 2
180° - 50° = 130^\circ
\pi = 180°
\cos(60°) = 0,5
\cos^{-1}(0,6) \approx 53°
\frac{7\pi}{3} = \frac{\pi}{3} \; [2\pi]
\frac{1}{3} = 0,333\dots
1 + 2 + \dots + 10 = 55
x = 2 \quad y = 3
u_0 = 1, u_1 = 2
x = 2 \text{ ou } x = 3
a = 1 ; b = 2
2x = 6 \iff x = 3
n = 0 : 2^0 = 1
2 : 3 : 5 = 4 : 6 : 10
e = 15 - 3 = 12
f(2) = 5
\ln \e^2 \times 3 = 6
2 \text{ km} = 2 \times 1000 = 2000 \text{ m}
\begin{vmatrix} 1 & 2 \\ 3 & 4 \end{vmatrix} = 1 \times 4 - 2 \times 3 = -2
P(X = 2) = 0,3
2 < x \leqslant 5
x \in [0 ; 1] = I
\begin{aligned} A &= 2 + 3 \\ &= 5 \\ B &= 7 \end{aligned}
\begin{cases} x = 1 \\ y = 2 \end{cases}
\int_0^1 2x \dd x = \left[x^2\right]_0^1 = 1
\lim_{x \to 0} \frac{1}{x^2} = +\infty
\false 5^2 = 10
\false (a + b)^2 = a^2 + b^2
`);

const FAULTY = lines(String.raw`
BC^2 = 3^2 + 4^2 = 24
= 2 \times 3 = 5
5^2 = 10
10^{-12} = 10^{-13}
\frac{1}{3} = 0,33
\frac{2}{3} \approx 0,66
\frac{2}{3} \approx 66\,\%
\frac{1}{4} = 20 \%
\frac{2}{4} \ne 0,5
1 < 3 < 2
5 < x < 2
1 \text{ m}^2 = 100 \text{ cm}^2
3 \times 4 = 13 \text{ cm}
2 \text{ h } 15 \text{ min} = 2,15 \text{ h}
\cos(60°) = 0,6
x = 1 \quad 2 + 2 = 5
x = 1 \text{ et } 2 + 2 = 5
\begin{aligned} A &= 2 + 3 \\ &= 6 \end{aligned}
\text{PGCD}(12 ; 18) = 3
\binom{5}{2} = 20
\false 5^2 = 25
`);

for (const latex of SOUND) test(`accepts ${latex}`, () => assert.deepEqual(checkEqualities(latex), []));
for (const latex of FAULTY) test(`refuses ${latex}`, () => assert.equal(checkEqualities(latex).length, 1));
