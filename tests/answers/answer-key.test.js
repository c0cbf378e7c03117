import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { checkAnswerKey } from '../../scripts/course/answers/index.js';

const r = String.raw;
const LISTING = 'Que renvoie f(3) ?\n```python\ndef f(n):\n    return 2 * n + 1\nprint(f(1))\n```\n';

// Each row is [check, 'right § wrong § …', prompt]. It must pass, and fail with any wrong choice as the key.
// A row without a prompt has the data of its check for one.
const SOUND = {
  value: [
    [r`\frac{3}{4} + \frac{5}{6}`, r`$\dfrac{19}{12}$ § $\frac{8}{10}$ § $1,58$ § Impossible`],
    ['0,1 + 0,2 - 0,3', '0 § 0,1 § $10^{-17}$'],
    [r`10^{-5} \times 10^{-7}`, '$10^{-12}$ § $10^{-13}$ § $0$'],
    [r`125 \times 100`, r`12 500 élèves § $1\,250$ § 12,5`],
    ['12 : 4 * 3', '9 § 1'],
    [r`8 \div 2 \times 10^2`, '400 § 0,04'],
    [r`2 \times [3 + (4 - 1)]`, '12 § 9'],
    ['2^10', '1 024 § 20'],
    [{ value: '-f(3)', let: ['f(x) = x^2 + 1'] }, '$-10$ § $-3$ § $10$'],
    ['3 - 8', '$-5$ °C § 5 °C'],
    ['5/20', r`25 % § $20\,\%$ § 0,25 %`],
    ['180 - 50 - 60', r`$\widehat{ABC} = 70°$ § $110^\circ$ § 60°`],
    [r`\cos 60° \times 8`, r`$4 \text{ cm}$ § $-1$ cm`],
    [r`(\lfloor 22/6 \rfloor ; 22 \bmod 6)`, '3 boîtes et il reste 4 œufs § 4 boîtes et il reste 3 œufs § 3 boîtes'],
    [r`\lfloor 0,29 \times 100 \rfloor`, '29 § 28'],
    [r`2^{100} \bmod 7`, '2 § 0 § 4'],
    [r`\gcd(12 ; 18) + \lcm(4 ; 6) + \mean(1 ; 2 ; 6) + \median(1 ; 2 ; 4 ; 9) + \max(1 ; 2)`, '26 § 25'],
    ['(1+3 ; 2-5)', r`$\vec{AB}\coord{4}{-3}$ § $M(-3 ; 4)$ § $\left(4 ; 3\right)$`],
    [r`\{1+1 ; 6/2\}`, r`$\{3 ; 2\}$ § $\{2\}$ § $[2 ; 3]$`],
    [r`[1 ; 5] \cap ]3 ; +\infty[`, r`$]3 ; 5]$ § $[3 ; 5]$ § $\varnothing$`],
    ['(x+3)^2', '$x^2 + 6x + 9$ § $x^2 + 9$ § $9$'],
    [r`\sqrt{x^2}`, '$|x|$ § $x$'],
    [r`a(b + 2)`, '$ab + 2a$ § $ab + 2$'],
    [r`\frac{d}{dx}(x \e^{-x}) + 3`, r`$f'(x) = (1 - x)\e^{-x} + 3$ § $(1 - x)\e^{-x}$`],
    [r`\frac{d}{dx}(\ln(x^2 + 1))`, r`$\frac{2x}{x^2+1}$ § $\frac{1}{x^2+1}$`],
    [r`\frac{d}{dx}(\sqrt{2x - 10})`, r`$\frac{1}{\sqrt{2x-10}}$ § $\frac{1}{2\sqrt{2x-10}}$`],
    [
      r`\frac{d}{dt}(\cos(3t + \frac{\pi}{4}))`,
      r`$-3\sin\left(3t + \frac{\pi}{4}\right)$ § $3\sin(3t + \frac{\pi}{4})$`,
    ],
    [r`\int_0^1 x \e^{2x} \dd x`, r`$\frac{\e^2 + 1}{4}$ § $\frac{\e^2 - 1}{4}$ § $2,097$`],
    [r`\int_0^1 (2e^x + 1) \, dx`, '$2e-1$ § $0,2$'],
    [r`\int_{-1}^{2} |x| dx`, '2,5 § 1,5'],
    [r`\int_{-\pi}^{\pi} \sin(x) dx`, '0 § 2'],
    [r`\int_1^{\e} \frac{\ln x}{x} dx`, r`$\frac12$ § 1`],
    [r`\int_0^x 2t dt`, '$x^2$ § $2x$'],
    [r`\lim\limits_{x \to +\infty} \frac{\e^x}{x^3}`, r`$+\infty$ § $-\infty$ § $0$`],
    [r`\lim_{x \to +\infty} (\sqrt{x^2 + x} - x)`, r`$\frac{1}{2}$ § $0$ § $+\infty$`],
    [r`\lim_{x \to 0} x \ln(x)`, r`$0$ § $-\infty$`],
    [r`\lim_{x \to 0^+} \ln(x)`, r`$-\infty$ § $0$`],
    [r`\lim_{x \to 2^-} \frac{x + 1}{x - 2}`, r`$-\infty$ § $+\infty$`],
    [r`\lim_{x \to 0} \frac{\e^x - 1}{x}`, '1 § 0'],
    [r`\lim_{x \to 0^-} \e^{1/x}`, r`0 § $+\infty$`],
    [r`\lim_{x \to -\infty} (x^2 \e^x + 2)`, r`$y = 2$ § $+\infty$`],
    [r`\lim_{x \to +\infty} (\ln(x) - x)`, r`$-\infty$ § 0`],
    [r`\lim_{x \to +\infty} \frac{3x + \e^{-x}}{x + 1}`, r`3 § $+\infty$`],
    [r`\lim_{n \to +\infty} (5 - 3 \times (-0,8)^n)`, '5 § 2 § Pas de limite'],
    [r`\lim_{n \to +\infty} \frac{2n + (-1)^n}{n + \cos(n)}`, '2 § 1'],
    [r`\lim_{n \to +\infty} \frac{3^n - 2^n}{3^n + 1}`, '1 § 0'],
    [r`\lim_{n \to +\infty} \sum_{k=0}^{n} 0,5^k`, '2 § 1'],
    [r`\lim_{h \to 0} \frac{(3+h)^2 - 9}{h}`, '6 § 0'],
    [r`\sum_{i=1}^{n} i`, r`$\frac{n(n+1)}{2}$ § $\frac{n(n-1)}{2}$`],
    [r`\frac{10!}{7!} + \binom{5}{2}`, '730 § 720'],
    [r`\ln(8) - \ln(2)`, r`$2\ln 2$ § $\ln 6$ § $\ln 2 \times 3$`],
    ['u_n + 0,05 u_n', '$u_{n+1} = 1,05u_n$ § $u_{n+1} = u_n + 0,05$'],
    [r`\lim_{x \to -2^-} \frac{x}{x + 2}`, r`$+\infty$ § $-\infty$`],
    [r`\lim_{x \to +\infty} (2 + \frac{3}{\ln x})`, '2 § 5'],
  ],
  options: [
    [{ value: "f'(2) + f(a)^2", let: ['f(x) = 2x^2 - 1', 'a = -1'] }, '9 § 8'],
    [{ value: "f''(x)", let: [r`f(x) = x\e^x`] }, r`$(x+2)\e^x$ § $(x+1)\e^x$`],
    [{ value: 'g(f(x))', let: ['f(x) = x + 1', 'g(x) = x^2'] }, '$(x+1)^2$ § $x^2 + 1$'],
    [{ value: 'u_{n+1} - u_n + u_{10}', let: ['u_n = n^2'] }, '$2n + 101$ § $101$'],
    [
      { value: r`\vec{AB} \cdot \vec{u} + AB`, let: ['A = (1 ; 1)', 'B = (4 ; 5)', r`\vec{u} = \coord{2}{-1}`] },
      '7 § 2',
    ],
    [
      { value: r`\sqrt{AB^2 + AC^2}`, let: ['AB = 5', 'CA = 7'], round: '1' },
      r`$BC \approx 8,6$ cm § 8,7 cm § 8,60233 cm`,
    ],
    [{ value: '2,675', round: '2' }, '2,68 § 2,67'],
    [{ value: '1 249', round: '-1' }, '1 250 § 1 200'],
    [{ value: '1/3', round: '1' }, '33,3 % § 30 %'],
    [{ value: r`\arccos(0,6) \times \frac{180}{\pi}`, round: '0' }, '53° § 37°'],
    [{ value: r`\arccos(0,6)`, round: '0', unit: 'rad' }, '53° § 37°'],
    [{ value: r`\sum_{k=0}^{3} \binom{10}{k} 0,3^k \times 0,7^{10-k}`, round: '3' }, '0,650 § 0,267'],
    [{ value: '2,5', unit: 'm' }, '250 cm § 25 cm § 2,5 m²'],
    [{ value: r`3 \times 4`, unit: 'cm²' }, r`$12 \text{ cm}^2$ § 12 cm § 120 mm²`],
    [{ value: '1,5', unit: 'L' }, '1 500 cm³ § 150 mL'],
    [{ value: '10', unit: 'm/s' }, '36 km/h § 10 km/h'],
    [{ value: '2,25', unit: 'h' }, '2 h 15 min § 2 h 25 min § 225 min'],
    [{ value: r`8 \times 60 + 65`, unit: 'min' }, '9 h 05 § 9 h 50 § 8h05'],
    [{ value: '12/18', form: 'irreducible' }, r`$\frac{2}{3}$ § $\frac{4}{6}$ § $\frac{3}{2}$`],
    [{ form: 'irreducible' }, r`$-\frac{8}{15}$ § $\frac{9}{15}$`],
    [{ value: '0,00032', form: 'scientific' }, r`$3,2 \times 10^{-4}$ § $32 \times 10^{-5}$`],
    [{ value: 'x^2 - 9', form: 'factorised' }, '$(x-3)(x+3)$ § $x(x + 1) - x - 9$ § $(x-3)^2$'],
    [{ value: '(x+1)(x+2)', form: 'expanded' }, '$x^2 + 3x + 2$ § $x(x+3) + 2$'],
    [{ value: '(x+1)(x+2)', form: 'reduced' }, '$x^2 + 3x + 2$ § $x^2 + x + 2x + 2$'],
    [{ value: '60', form: 'primes' }, r`$2^2 \times 3 \times 5$ § $4 \times 3 \times 5$`],
    [{ value: r`\sqrt{72}`, form: 'simplified-root' }, r`$6\sqrt{2}$ § $3\sqrt{8}$`],
    [{ value: '2x^2 - 4x + 5', form: 'canonical' }, '$2(x-1)^2 + 3$ § $2x(x-2) + 5$ § $2(x+1)^2 + 3$'],
    [{ value: r`\sqrt{x^2}`, in: r`[0 ; +\infty[` }, '$x$ § $-x$'],
  ],
  solve: [
    [{ solve: r`|m - 80| \le 0,4` }, '$[79,6 ; 80,4]$ § $[79,6 ; 80]$'],
    [{ solve: '2x + 3 = 7' }, '$x = 2$ § 5 § Aucune solution'],
    [{ solve: '3x = 7' }, r`$\frac{7}{3}$ § 2,33`],
    [{ solve: 'x^2 = 9' }, r`$-3$ et 3 § $3$ § $S = \{-3\}$ § $[-3 ; 3]$`],
    [{ solve: 'x^2 = 9', in: ['0 ; 10'] }, '3 § $x = -3$ ou $x = 3$'],
    [{ solve: 'x^2 + 1 = 0' }, r`$\varnothing$ § $\{-1 ; 1\}$ § $\R$`],
    [{ solve: '9x^2 - 6x + 1 = 0' }, r`$\left\{\frac{1}{3}\right\}$ § Aucune solution`],
    [{ solve: r`x^2 - 2\sqrt{2}x + 2 > 0` }, r`$\R \setminus \{\sqrt{2}\}$ § $\R$`],
    [{ solve: '(x - 1,001)(x - 1,002) = 0' }, '1,001 et 1,002 § 1,001'],
    [{ solve: '-2x + 1 > -3' }, r`$x < 2$ § $x \leqslant 2$ § $]2 ; +\infty[$ § $[-\infty ; 2[$`],
    [
      { solve: r`\frac{x - 1}{x + 2} \ge 0` },
      r`$]-\infty ; -2[ \cup [1 ; +\infty[$ § $]-\infty ; -2] \cup [1 ; +\infty[$`,
    ],
    [{ solve: r`\frac{x^2 - 1}{x - 1} = 2` }, 'Aucune solution § 1'],
    [{ solve: r`|x - 1| \le 2` }, r`$-1 \le x \le 3$ § $x \le -1$ ou $x \ge 3$`],
    [{ solve: '|x| = x' }, r`$\R_+$ § $\R$ § $\R^*_+$`],
    [{ solve: '2(x + 1) = 2x + 2' }, 'Tous les nombres § 0'],
    [{ solve: r`\ln(x) + \ln(x - 1) = \ln(6)` }, r`$\{3\}$ § $\{-2 ; 3\}$`],
    [{ solve: r`\ln(2x - 1) < 1` }, r`$\left]\frac{1}{2} ; \frac{\e + 1}{2}\right[$ § $]-\infty ; \frac{\e + 1}{2}[$`],
    [{ solve: r`\sqrt{x - 2} \le 3` }, r`$[2 ; 11]$ § $]2 ; 11]$`],
    [{ solve: r`(x - 1)\e^{-x} = 0` }, '1 § 0 et 1'],
    [{ solve: r`20 + 80\e^{-2t} > 20` }, r`$\R$ § $\varnothing$`],
    [{ solve: r`\e^{x^2} = \e^{x + 2}` }, '$-1$ et $2$ § 2'],
    [{ solve: r`f'(x) \ge 0`, let: ['f(x) = x^3 - 3x'] }, r`$]-\infty ; -1]$ et $[1 ; +\infty[$ § $[-1 ; 1]$`],
    [{ solve: r`\cos(x) = \frac12`, in: r`]-\pi ; \pi]` }, r`$\{-\frac{\pi}{3} ; \frac{\pi}{3}\}$ § $\frac{\pi}{3}$`],
    [{ solve: r`\cos(x) = -1`, in: r`]-\pi ; \pi]` }, r`$\pi$ § $-\pi$ et $\pi$`],
    [{ solve: r`\sin(2x) = 1`, in: r`[0 ; 2\pi[` }, r`$\frac{\pi}{4}$ et $\frac{5\pi}{4}$ § $\frac{\pi}{4}$`],
    [{ solve: r`\sin x \ge 0`, in: r`[0 ; 2\pi]` }, r`$[0 ; \pi] \cup \{2\pi\}$ § $[0 ; \pi]$`],
    [{ solve: '0,8^n < 0,01', in: r`\N` }, r`$n \ge 21$ § $n \ge 20$ § 21`],
    [{ solve: r`\binom{n}{2} = 45`, in: r`\N` }, '10 § 9'],
    [{ solve: r`3n \le 7`, in: r`\N` }, r`$\{0 ; 1 ; 2\}$ § $\{1 ; 2\}$`],
    [{ solve: 'x^3 + x = 1', round: '2' }, r`$\alpha \approx 0,68$ § 0,69`],
    [{ solve: r`\frac{AM}{6} = \frac{2}{3}`, unit: 'cm' }, '40 mm § 4 mm'],
    [{ solve: r`\int_0^a 2x dx = 9`, in: '[0 ; 10]' }, '3 § 9'],
    [{ solve: 'x^2 = 5' }, r`$\pm\sqrt{5}$ § $\sqrt{5}$`],
    [{ solve: r`1 - 0,9^n \ge 0,99`, in: r`\N` }, 'À partir de $n = 44$ § À partir de $n = 45$'],
  ],
  conditions: [
    [{ test: "X'(t) + 2X(t) = 6" }, r`$C\e^{-2t} + 3$, avec $C \in \R$ § $C\e^{2t} + 3$, avec $C \in \R$`],
    [{ test: r`X_1(0) = 1 \land X_2'(t) = 2` }, '$(t + 1 ; 2t)$ § $(t + 1 ; t)$'],
    [{ statement: 'true' }, r`$[1 ; 2] \subset [0 ; 3]$ § $[1 ; 2] \subset ]1 ; 3]$`],
    [{ test: r`2,7 < X \land X < 2,8` }, '2,75 § 2,8 § Aucun'],
    [{ test: r`\isprime(X)` }, '29 § 27 § 1'],
    [{ test: r`X \bmod 3 = 0 \land \lnot(X \bmod 2 = 0)` }, '27 § 24'],
    [{ test: 'X(X + 1) = 12' }, '3 § 4'],
    [{ test: 'X(-x) = -X(x)' }, '$x^3$ § $x^2$ § $x + 1$'],
    [{ test: r`X''(x) = -X(x) \land -2X'(0) = -2` }, r`$\sin(x)$ § $\cos(x)$ § $x$`],
    [
      { claims: { impaire: 'f(-1) = -f(1)', 'pas impaire': r`f(-1) \ne -f(1)` }, let: ['f(x) = x^2 + x'] },
      'Pas impaire § Impaire',
    ],
    [{ test: r`X \in ]1 ; 2]` }, '2 § 1'],
    [{ test: r`X_1 + X_2 = 5 \land X_1 - X_2 = 1` }, '$x = 3$ et $y = 2$ § $(2 ; 3)$ § 3'],
    [{ test: 'X_1 < X_2 < X_3' }, '$1,05 < 1,2 < 1,25$ § 1,2 ; 1,05 ; 1,25'],
    [{ test: r`X_1 < \sqrt{50} < X_2` }, r`$7 < \sqrt{a} < 8$ § Entre 6 et 7`],
    [{ test: r`X'(x) = 2X(x) + 4 \land X(0) = 1` }, r`$f(x) = 3\e^{2x} - 2$ § $x \mapsto \e^{2x}$ § $-2$`],
    [{ test: r`X \cdot (1 ; 2 ; 3) = 0` }, r`$\vec{n}\coord{1}{1}{-1}$ § $\coord{1}{2}{3}$`],
    [{ pick: 'largest' }, r`$\frac{3}{4}$ § 0,7 § 72 %`],
    [{ pick: 'smallest' }, '90 cm § 1 m § 0,01 km'],
    [{ statement: 'true' }, '$(a+b)^2 = a^2 + 2ab + b^2$ § $(a+b)^2 = a^2 + b^2$ § $1 < 3 < 2$ § $x^2 > 0$'],
    [{ statement: 'true' }, r`$\e^x \ge x + 1$ § $\e^x > x + 1$ § $x^2 \ge x$`],
    [{ statement: 'false' }, r`$1 \text{ m} = 10 \text{ cm}$ § $\pi \approx 3,14$ § 1 h = 60 min § $2 \in [1 ; 2]$`],
    [{ equation: 'y - 1 = 2(x - 3)' }, '$(d) : 4x - 2y - 10 = 0$ § $y = 2x + 5$ § $x = 3$'],
    [{ equation: r`\sqrt{(x-1)^2 + y^2} = 3` }, '$x^2 - 2x + y^2 = 8$ § $(x-1)^2 + y^2 = 3$'],
    [{ equation: '2(x-1) - (y-2) + 3z = 0' }, '$2x - y + 3z = 0$ § $2x - y + 3z + 1 = 0$'],
    [{ equation: "y = f'(1)(x - 1) + f(1)", let: [r`f(x) = \e^x`] }, r`$y = \e x$ § $y = x + \e$`],
    [
      {
        claims: {
          'rectangle en A': '3^2 + 4^2 = 5^2',
          'rectangle en B': '3^2 + 5^2 = 4^2',
          'pas rectangle': r`3^2 + 4^2 \ne 5^2`,
        },
      },
      "Il est rectangle en $A$ § Rectangle en B § Il n'est pas rectangle",
    ],
    [
      { claims: { croissante: "f'(x) > 0", décroissante: "f'(x) < 0" }, let: [r`f(x) = \e^{-x}`] },
      'Décroissante § Croissante',
    ],
  ],
  python: [
    [{ python: 'print(f(3))' }, '7 § 3', LISTING],
    [{ python: '' }, '3 § 7', LISTING],
    [{ python: 'print(4 / 2)' }, '`2.0` § `2`'],
    [{ python: 'print([k * k for k in range(3)])' }, '`[0, 1, 4]` § `[1, 4, 9]`'],
    [{ python: 'print(0.1 + 0.2, 1 + 1)' }, '0,3 et 2 § 2 et 0,3'],
    [{ python: 'print(2 / 3)', round: '2' }, '0,67 § 0,66'],
    [{ python: 'print(f"[{22 / 10} ; {23 / 10}]")' }, '$[2,2 ; 2,3]$ § $[2,3 ; 2,4]$ § $]2,2 ; 2,3]$'],
    [{ python: 'print("]", -1 / 2, ";", 1e999, "[")' }, r`$]-\frac{1}{2} ; +\infty[$ § $[-0,5 ; +\infty[$`],
    [{ python: 'print([1 / 3, 2 / 3])', round: '2' }, r`$\alpha \in [0,33 ; 0,67]$ § $\alpha \in [0,33 ; 0,66]$`],
    [{ python: 'print([1 + 1, 3])' }, '$(2 ; 3)$ § $(3 ; 2)$'],
  ],
};

// Each row is [check, choices, the expected cause].
const FAULTY = [
  ['2 + 2', '5 § 4', /key "5" disagrees.*wrong choice "4" agrees.*Computed: 4\. Read: "5" as 5/],
  ['1 - 0,5', r`$\frac{1}{2}$ § $\frac{2}{4}$`, /wrong choice .* agrees/],
  ['12', '12 cm § 13 cm', /restates/],
  [r`\frac{3}{4}`, r`$\dfrac{3}{4}$ § 1`, /restates/],
  [{ value: 'a', let: ['a = 5'] }, '5 § 1', /restates/],
  [{ solve: 'x = 2' }, '2 § 1', /restates/],
  [{ test: 'X = 2' }, '2 § 1', /restates/],
  [{ equation: 'y = 2x' }, '$y = 2x$ § $y = x$', /restates/],
  [{ python: 'print(2)' }, '2 § 1', /restates/],
  [{ value: '1 + 1', rond: '1' }, '2 § 1', /unknown check field "rond"/],
  [{ value: '1 + 1', solve: '2x = 4' }, '2 § 1', /exactly one/],
  [r`\foo{2} +`, '2 § 1', /check is unreadable/],
  ['1/0', r`$+\infty$ § 1`, /undefined/],
  [r`\gcd(12,18)`, '6 § 1', /separated by ;/],
  ['1 + 1', r`2 § $\foo{2}$`, /choice .* is unreadable/],
  [r`\lim_{x \to 0} \frac{1}{x}`, r`$+\infty$ § 0`, /limit does not exist/],
  [r`\lim_{n \to +\infty} (-1)^n`, '1 § 0', /limit does not exist/],
  [r`\lim_{n \to +\infty} (-2)^n`, r`$+\infty$ § 0`, /limit does not exist/],
  [{ solve: 'x + y = 1' }, '2 § 1', /one unknown/],
  [{ solve: r`\cos(x) = 1` }, '0 § 1', /with in/],
  [{ solve: 'x^2 = 9' }, '3 § 9', /Computed: \{-3 ; 3\}/],
  [{ value: 'u_3', let: ['u_{n+1} = 2u_n'] }, '8 § 6', /recurrence/],
  [{ claims: { oui: '1 < 2' } }, 'Oui § Non', /exactly one key/],
  [{ python: 'print(y)' }, '2 § 1', /NameError/],
  [undefined, '12 cm § $3x$ § 15 élèves', /add a check/],
];

// Each row is [choices, whether a wrong one is the key written otherwise].
const UNCHECKED = [
  [r`$\frac{1}{2}$ § $\frac{2}{4}$`, true],
  ['1 m § 100 cm', true],
  ['50 % § 0,5', true],
  ['$2(x + 1)$ § $2x + 2$', true],
  ['12 cm § 12 cm² § 12', false],
  ['Une hausse de 20 % § Une baisse de 20 %', false],
  ['$[AB]$ § $(AB)$ § $AB$', false],
  ['$x = 2$ § $y = 2$', false],
  ['$f(-x)$ § $-f(x)$', false],
  ['$[1 ; 2]$ § $]1 ; 2]$ § $(1 ; 2)$', false],
];

function ask(choices, fields, keyIndex = 0) {
  const wrong = choices.split(' § ');
  const [right] = wrong.splice(keyIndex, 1);
  return checkAnswerKey({ right, wrong, ...fields });
}

for (const [group, rows] of Object.entries(SOUND)) {
  describe(group, () => {
    for (const [check, choices, prompt = JSON.stringify(check)] of rows) {
      test(JSON.stringify(check), async () => {
        assert.deepEqual(await ask(choices, { check, prompt }), []);
        for (let index = 1; index < choices.split(' § ').length; index += 1) {
          assert.match((await ask(choices, { check, prompt }, index)).join(), /the key .* disagrees/);
        }
      });
    }
  });
}

describe('faults', () => {
  for (const [check, choices, cause] of FAULTY) {
    test(`${JSON.stringify(check)} gives ${cause}`, async () =>
      assert.match((await ask(choices, { check })).join(), cause));
  }
});

describe('without a check', () => {
  test('choices in words need none', async () => assert.deepEqual(await ask('Un carré § Un losange', {}), []));
  for (const [choices, hasTwin] of UNCHECKED) {
    test(choices, async () =>
      assert.equal((await ask(choices, { unchecked: 'read on the figure' })).length, Number(hasTwin)),
    );
  }
});
